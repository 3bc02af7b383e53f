import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button, { type ButtonProps } from '@app/components/Button';
import { RADIUS, SPACING } from '@app/theme';

import type { Feed } from '../hooks/useFeed';

/** On the last loaded post, says why no other follows. */
export default function FeedEnd({ feed }: { feed: Feed }): ReactElement {
  const { t } = useTranslation('feed');
  const buttons: Record<Feed['continuation'], Partial<ButtonProps>> = {
    loading: { isLoading: true },
    failed: { icon: 'refresh', onPress: feed.loadMore },
    none: { icon: 'arrow-up', onPress: feed.refresh },
  };
  return (
    <Button
      variant="neutral"
      size="small"
      label={t(`end.${feed.continuation}`)}
      {...buttons[feed.continuation]}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    maxWidth: '92%',
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
});

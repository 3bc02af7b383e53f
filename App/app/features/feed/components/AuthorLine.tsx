import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import dayjs from 'dayjs';

import type { Post } from '@avdar/domain';

import Text from '@app/components/Text';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';
import { formatDate } from '@app/utils/dates';

const AGE_UNITS = ['day', 'hour', 'minute'] as const;
const MAX_RELATIVE_DAYS = 7;

export default function AuthorLine({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const name = post.authorName || t('unnamedAuthor');

  function formatAge(): string {
    const getAge = (unit: dayjs.UnitType): number =>
      dayjs().diff(post.createdAt, unit);
    if (getAge('day') > MAX_RELATIVE_DAYS) return formatDate(post.createdAt);
    const unit = AGE_UNITS.find(candidate => getAge(candidate) > 0);
    return unit ? t(`age.${unit}`, { value: getAge(unit) }) : t('age.now');
  }

  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.avatar}>
        <Text
          variant="callout"
          weight="bold"
          color="onAccent"
          allowFontScaling={false}
        >
          {[...name][0]?.toUpperCase()}
        </Text>
      </View>
      <Text weight="semibold" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="footnote" style={styles.age}>
        {formatAge()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.onAccent,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
}));

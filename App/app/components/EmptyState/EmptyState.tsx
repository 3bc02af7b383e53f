import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Action } from '@app/components/action';
import Button from '@app/components/Button';
import Icon, { type IconName } from '@app/components/Icon';
import Ornament from '@app/components/Ornament';
import Text from '@app/components/Text';
import { RADIUS, SPACING, type Tone, TONES, useTheme } from '@app/theme';

/** In a lower window, the emblem would push the action out of view. */
const MIN_EMBLEM_WINDOW_HEIGHT = 600;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const { height, fontScale } = useWindowDimensions();
  const hasEmblem = height / fontScale >= MIN_EMBLEM_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      {hasEmblem && (
        <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={40} color={foreground} />
          <Ornament width={84} height={9} color={colors[foreground]} />
        </View>
      )}
      <Text variant="heading" headingLevel={2} align="center">
        {title}
      </Text>
      {!!message && (
        <Text
          variant="callout"
          color="secondaryText"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.button}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  emblem: {
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: 10,
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  message: { maxWidth: 360 },
  button: { minWidth: 200, marginTop: SPACING.lg },
});

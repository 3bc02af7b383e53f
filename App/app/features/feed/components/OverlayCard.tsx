import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@app/components/action';
import Button from '@app/components/Button';
import Text from '@app/components/Text';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

interface OverlayCardProps {
  icon: ReactNode;
  message: string;
  action?: Action;
}

export default function OverlayCard({
  icon,
  message,
  action,
}: OverlayCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.card}>
      {icon}
      <Text variant="callout" color="onInverse" align="center">
        {message}
      </Text>
      {action && (
        <Button
          size="small"
          label={action.label}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    maxWidth: 240,
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.backdrop,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@app/components/action';
import Icon, { type IconName } from '@app/components/Icon';
import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import {
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type Tone,
  TONES,
  useTheme,
} from '@app/theme';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export default function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.body}>
        {!!title && (
          <Text variant="callout" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="callout">{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="callout" weight="bold" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          label={t('actions.close')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  dismissButton: { margin: -SPACING.md, marginLeft: 0 },
});

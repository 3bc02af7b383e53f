import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BYTES_PER_MEGABYTE } from '@avdar/domain';

import Icon from '@app/components/Icon';
import Touchable from '@app/components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';
import { formatDuration } from '@app/utils/dates';

import OverlayLabel from '../components/OverlayLabel';

interface PlayButtonProps {
  /** What a press will download. */
  download?: { durationMs: number; byteCount: number };
  onPress: () => void;
}

export default function PlayButton({
  download,
  onPress,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const details =
    download &&
    t('video.details', {
      duration: formatDuration(Math.max(1, download.durationMs / 1000)),
      megabytes: Math.max(0.1, download.byteCount / BYTES_PER_MEGABYTE).toFixed(
        1,
      ),
    });

  return (
    <Touchable
      aria-label={[t('video.play'), details].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.circle}>
        <Icon name="play" size={44} color="onInverse" />
      </View>
      {details && <OverlayLabel>{details}</OverlayLabel>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', gap: SPACING.sm },
  circle: {
    padding: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.backdrop,
  },
}));

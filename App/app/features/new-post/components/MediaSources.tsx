import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BYTES_PER_MEGABYTE,
  MAX_MEDIA_BYTES,
  MAX_POST_MEDIA_COUNT,
  MAX_VIDEO_SECONDS,
} from '@avdar/domain';

import Button from '@app/components/Button';
import Icon from '@app/components/Icon';
import IconButton from '@app/components/IconButton';
import ListSection from '@app/components/ListSection';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

import type { MediaPicking } from '../hooks/useMediaPicking';

const CAMERA_MODES = [
  { type: 'image', icon: 'camera-outline' },
  { type: 'video', icon: 'video-outline' },
] as const;

const LIMITS = {
  maxCount: MAX_POST_MEDIA_COUNT,
  imageMegabytes: MAX_MEDIA_BYTES.image / BYTES_PER_MEGABYTE,
  videoMegabytes: MAX_MEDIA_BYTES.video / BYTES_PER_MEGABYTE,
  maxSeconds: MAX_VIDEO_SECONDS,
};

interface MediaSourcesProps {
  picking: MediaPicking;
  /** The items picked so far. */
  children: ReactNode;
}

/** The library and camera buttons: large at first, and compact beneath the items once there are some. */
export default function MediaSources({
  picking,
  children,
}: MediaSourcesProps): ReactElement {
  const { t } = useTranslation('newPost');
  const styles = useStyles();
  const cameraButtons = CAMERA_MODES.map(({ type, icon }) => ({
    icon,
    label: t(`camera.${type}`),
    onPress: () => picking.captureWithCamera(type),
  }));

  if (picking.remainingCount === MAX_POST_MEDIA_COUNT) {
    return (
      <ListSection isPadded footnote={t('limits', LIMITS)}>
        <Touchable
          onPress={picking.pickFromLibrary}
          style={styles.libraryButton}
        >
          <Icon name="image-multiple-outline" size={48} color="accentText" />
          <Text weight="semibold" color="accentText" align="center">
            {t('library.choose')}
          </Text>
        </Touchable>
        <View style={styles.row}>
          {cameraButtons.map(button => (
            <Button
              key={button.icon}
              variant="neutral"
              size="small"
              {...button}
              style={styles.wideButton}
            />
          ))}
        </View>
      </ListSection>
    );
  }

  return (
    <ListSection isPadded>
      {children}
      {picking.remainingCount > 0 && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            size="small"
            icon="image-plus"
            label={t('library.addMore')}
            onPress={picking.pickFromLibrary}
            style={styles.wideButton}
          />
          {cameraButtons.map(button => (
            <IconButton key={button.icon} variant="filled" {...button} />
          ))}
        </View>
      )}
    </ListSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  libraryButton: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accentSoft,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideButton: { flexGrow: 1 },
}));

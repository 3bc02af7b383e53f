import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { getPreviewUrl } from '@avdar/domain';

import { useResolveMediaUrl } from '@app/api';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { OverlayLabel } from '@app/features/feed';
import { useAppDispatch, useAppSelector } from '@app/redux';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@app/theme';
import { formatDuration } from '@app/utils/dates';

import type { DraftItem } from '../draftItem';
import { itemRemoved } from '../slice';

interface MediaTileProps {
  item: DraftItem;
  name: string;
}

export default function MediaTile({
  item: { id, type, source, upload },
  name,
}: MediaTileProps): ReactElement {
  const { t } = useTranslation('newPost');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const resolveMediaUrl = useResolveMediaUrl();
  const percent = useAppSelector(state =>
    Math.floor((state.draft.progress[id] ?? 0) * 100),
  );
  const media = upload.status === 'uploaded' ? upload.media : undefined;
  const localUri = type === 'image' ? source?.uri : undefined;
  const uri = media ? resolveMediaUrl(getPreviewUrl(media)) : localUri;

  return (
    <View style={styles.cell}>
      <View style={styles.tile}>
        {uri && (
          <Image
            accessible
            aria-label={name}
            source={{ uri }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {upload.status === 'failed' && (
          <View style={styles.overlay}>
            <Icon name="alert-circle-outline" size={32} color="onInverse" />
          </View>
        )}
        {!media && upload.status !== 'failed' && (
          <View
            accessible
            role="progressbar"
            aria-label={t('item.uploading', { name })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.overlay}
          >
            <Text weight="bold" color="onInverse">{`${percent}%`}</Text>
            <View style={[styles.progress, { width: `${percent}%` }]} />
          </View>
        )}
        {media?.type === 'video' && (
          <OverlayLabel style={styles.duration}>
            {formatDuration(media.durationMs / 1000)}
          </OverlayLabel>
        )}
        <Touchable
          aria-label={t('item.remove', { name })}
          onPress={() => dispatch(itemRemoved(id))}
          style={styles.removeButton}
        >
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} color="onInverse" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { width: '33.33%', maxWidth: 122, padding: SPACING.xs },
  tile: {
    aspectRatio: 4 / 5,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 4,
    backgroundColor: colors.inverseAccent,
  },
  duration: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeCircle: {
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inverse,
  },
}));

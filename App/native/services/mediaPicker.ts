import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type {
  MediaPicker,
  MediaPickerResult,
  PickedMedia,
} from '@app/services';

/** Above the largest size that the server keeps, and far below a camera's, which saves mobile data. */
const MAX_PHOTO_EDGE_LENGTH = 2560;
/** A camera records up to about 20 Mbit/s, and a recording over the 100 MB limit has no gallery copy to trim. */
const MAX_RECORDING_SECONDS = 35;

const PHOTO_OPTIONS = {
  // The server cannot decode HEIC. A quality below 1 also re-encodes a photo that iOS left unconverted.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: MAX_PHOTO_EDGE_LENGTH,
  maxHeight: MAX_PHOTO_EDGE_LENGTH,
} as const;

function describeAsset({
  uri,
  type,
  fileName,
  fileSize,
  duration,
}: Asset): PickedMedia {
  if (!uri) throw new Error(`The picked asset ${fileName} has no uri`);
  return {
    type: duration || type?.startsWith('video/') ? 'video' : 'image',
    uri,
    byteCount: fileSize || null,
    durationSeconds: duration || null,
    // Android refuses to send a part without a type. The server detects the type from the content.
    file: {
      uri,
      name: fileName || 'upload',
      type: type || 'application/octet-stream',
    },
  };
}

async function pickMedia(
  launchPicker: () => Promise<ImagePickerResponse>,
): Promise<MediaPickerResult> {
  try {
    const { errorCode, assets } = await launchPicker();
    if (errorCode === 'permission') return { status: 'permission_denied' };
    if (errorCode) return { status: 'unavailable' };
    return assets?.length
      ? { status: 'picked', items: assets.map(describeAsset) }
      : { status: 'cancelled' };
  } catch {
    return { status: 'unavailable' };
  }
}

export const mediaPicker: MediaPicker = {
  pickFromLibrary: maxCount =>
    pickMedia(() =>
      launchImageLibrary({
        ...PHOTO_OPTIONS,
        mediaType: 'mixed',
        selectionLimit: maxCount,
      }),
    ),
  captureWithCamera: type =>
    pickMedia(async () => {
      // The picker opens a black preview when iOS has denied the camera. Android's camera app needs no permission.
      if (
        Platform.OS === 'ios' &&
        (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
      )
        return { errorCode: 'permission' };
      return launchCamera({
        ...PHOTO_OPTIONS,
        mediaType: type === 'video' ? 'video' : 'photo',
        durationLimit: MAX_RECORDING_SECONDS,
        presentationStyle: 'fullScreen',
      });
    }),
};

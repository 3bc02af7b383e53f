import type {
  MediaPicker,
  MediaPickerResult,
  PickedMedia,
} from '@app/services';

/** Resolves to null for a format that this browser cannot decode; the server then checks it. */
function readVideoDuration(uri: string): Promise<number | null> {
  return new Promise(resolve => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

async function describeFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/');
  return {
    type: isVideo ? 'video' : 'image',
    uri,
    byteCount: file.size,
    durationSeconds: isVideo ? await readVideoDuration(uri) : null,
    file,
  };
}

async function pickFiles(
  attributes: Partial<
    Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>
  >,
): Promise<MediaPickerResult> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    attributes,
  );
  // Safari fires no change event on a detached input.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const items = await Promise.all([...(input.files ?? [])].map(describeFile));
  return items.length > 0
    ? { status: 'picked', items }
    : { status: 'cancelled' };
}

export const mediaPicker: MediaPicker = {
  // A file dialog cannot limit the selection, so the caller reports any surplus.
  pickFromLibrary: maxCount =>
    pickFiles({ accept: 'image/*,video/*', multiple: maxCount > 1 }),
  captureWithCamera: type =>
    pickFiles({ accept: `${type}/*`, capture: 'environment' }),
};

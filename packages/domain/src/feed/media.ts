import * as z from 'zod';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_BYTES = {
  image: 20 * BYTES_PER_MEGABYTE,
  video: 100 * BYTES_PER_MEGABYTE,
} as const;
export const MEDIA_TOO_LARGE_CODES = {
  image: 'IMAGE_TOO_LARGE',
  video: 'VIDEO_TOO_LARGE',
} as const;
/** Above the 108-megapixel mode of phone cameras. */
export const MAX_IMAGE_PIXELS = 120_000_000;
export const MAX_VIDEO_SECONDS = 60;
/** A camera that is set to 60 s records a few frames more. */
export const MAX_VIDEO_DURATION_MS = MAX_VIDEO_SECONDS * 1000 + 500;

/** The files that are served for an upload: `image`, or the other three for a video. */
export const MEDIA_FILE_NAMES = {
  image: 'image.jpg',
  video: 'video.mp4',
  smallVideo: 'video-small.mp4',
  poster: 'poster.jpg',
} as const;
export const POST_MEDIA_PATH = '/media/posts';

export function getMediaUrl(
  mediaId: string,
  file: keyof typeof MEDIA_FILE_NAMES,
): string {
  return `${POST_MEDIA_PATH}/${mediaId}/${MEDIA_FILE_NAMES[file]}`;
}

const imageMediaSchema = z.object({
  type: z.literal('image'),
  url: z.string(),
  width: z.int(),
  height: z.int(),
});

const videoMediaSchema = imageMediaSchema.extend({
  type: z.literal('video'),
  smallUrl: z.string(),
  posterUrl: z.string(),
  durationMs: z.int(),
  /** The sizes of `url` and `smallUrl`; 0 until the video is transcoded. */
  byteCount: z.int(),
  smallByteCount: z.int(),
});
export type VideoMedia = z.infer<typeof videoMediaSchema>;

export const postMediaSchema = z.discriminatedUnion('type', [
  imageMediaSchema,
  videoMediaSchema,
]);
export type PostMedia = z.infer<typeof postMediaSchema>;
export type MediaType = PostMedia['type'];

/** Returns the URL of the still picture that represents `media`. */
export function getPreviewUrl(media: PostMedia): string {
  return media.type === 'video' ? media.posterUrl : media.url;
}

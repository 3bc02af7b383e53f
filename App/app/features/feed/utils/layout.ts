export interface Size {
  width: number;
  height: number;
}

export interface PostViewport extends Size {
  /** A centred 9:16 column with room for buttons beside it, instead of the whole screen. */
  isColumn: boolean;
}

export type MediaFit = 'cover' | 'contain';

const MIN_COLUMN_WIDTH = 360;
const COLUMN_MARGIN = 16;
const SIDE_CONTROLS_WIDTH = 80;
// Includes 3:4 photos.
const MAX_PORTRAIT_RATIO = 0.76;

/** Returns the area in which posts are shown. */
export function getPostViewport(screen: Size): PostViewport {
  const height = screen.height - 2 * COLUMN_MARGIN;
  const width = Math.max(MIN_COLUMN_WIDTH, Math.round((height * 9) / 16));
  return screen.width >= width + 2 * SIDE_CONTROLS_WIDTH
    ? { width, height, isColumn: true }
    : { width: screen.width, height: screen.height, isColumn: false };
}

/** Portrait media fills a portrait viewport; everything else is letterboxed. */
export function getMediaFit(media: Size, viewport: Size): MediaFit {
  const isPortrait = ({ width, height }: Size): boolean =>
    width / height <= MAX_PORTRAIT_RATIO;
  return isPortrait(media) && isPortrait(viewport) ? 'cover' : 'contain';
}

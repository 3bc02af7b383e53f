import { ApiError } from '../../../http/errors';

export interface Dimensions {
  width: number;
  height: number;
}

export function checkPixelCount(
  { width, height }: Dimensions,
  maxPixelCount: number,
): void {
  if (width * height <= maxPixelCount) return;
  throw new ApiError(
    'TOO_MANY_PIXELS',
    `the picture is ${width}x${height}; the limit is ${maxPixelCount} pixels`,
    { maxPixelCount },
  );
}

/** Scales down into a 16:9 frame of either orientation. H.264 requires even dimensions. */
export function fitVideoFrame(
  { width, height }: Dimensions,
  shortEdge: number,
): Dimensions {
  const scale = Math.min(
    1,
    shortEdge / Math.min(width, height),
    (shortEdge * 16) / 9 / Math.max(width, height),
  );
  const scaleEdge = (length: number): number =>
    Math.max(2, Math.floor(Math.round(length * scale) / 2) * 2);
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

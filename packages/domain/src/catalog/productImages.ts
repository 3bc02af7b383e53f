export const PRODUCT_MEDIA_PATH = '/media/products';
/** Relative to `MEDIA_DIRECTORY`. */
export const PRODUCT_MEDIA_DIRECTORY = 'products';
/** An imported image is stored at each width as `<hash>-<width>.webp`; products reference the largest. */
export const PRODUCT_IMAGE_WIDTHS = [160, 480, 1200] as const;

const IMPORTED_IMAGE_PATTERN = new RegExp(
  `(${PRODUCT_MEDIA_PATH}/\\w+)-\\d+\\.webp$`,
);

/** Returns the URL of the smallest rendition that covers `pixelWidth`. */
export function getProductImageUrl(url: string, pixelWidth: number): string {
  const width = PRODUCT_IMAGE_WIDTHS.find(candidate => candidate >= pixelWidth);
  return width ? url.replace(IMPORTED_IMAGE_PATTERN, `$1-${width}.webp`) : url;
}

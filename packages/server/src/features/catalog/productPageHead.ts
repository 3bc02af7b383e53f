import escapeHtml from 'escape-html';

import { formatMoney } from '@avdar/domain';

import type { ProductRecord } from './queries';

/** Renders the Open Graph tags that messengers show for a shared product link. */
export function renderProductHead(
  product: ProductRecord,
  publicUrl: string,
): string {
  const [image] = product.images;
  return Object.entries({
    title: product.nameMn,
    description: formatMoney(product.price),
    image: image && URL.parse(image, publicUrl)?.href,
  })
    .filter(([, content]) => content)
    .map(
      ([name, content]) =>
        `<meta property="og:${name}" content="${escapeHtml(content)}">`,
    )
    .join('');
}

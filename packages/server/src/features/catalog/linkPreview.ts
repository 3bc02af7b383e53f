import { formatMoney } from '@avdar/domain';

import type { OpenGraphProperties } from '../../website/openGraph';
import type { ProductRecord } from './queries';

export function createProductPreview(
  { nameMn, price, images: [image] }: ProductRecord,
  publicUrl: string,
): OpenGraphProperties {
  return {
    'og:title': nameMn,
    'og:description': formatMoney(price),
    'og:image': image && URL.parse(image, publicUrl)?.href,
  };
}

import type { Diagnostics } from '../../diagnostics';
import type { ImportRow } from '../../importer';
import { createLostZerosDetector } from '../productIds';
import {
  DEFAULT_BRAND_NAME,
  DEFAULT_CATEGORY_NAME,
  type ProductValues,
} from './columns';

/** Reports new products that are incomplete or mistyped, and similar ids that name no product. */
export function validateProducts(
  rows: ImportRow<ProductValues>[],
  storedIds: Set<string>,
  diagnostics: Diagnostics,
): void {
  const fileIds = new Set(rows.map(row => row.values.id));
  // A file that lists both 007 and 7 has kept its zeros.
  const detectLostZeros = createLostZerosDetector(
    [...storedIds].filter(id => !fileIds.has(id)),
  );

  for (const { rowNumber, values } of rows) {
    for (const similarId of values.similar_ids ?? []) {
      if (!storedIds.has(similarId) && !fileIds.has(similarId)) {
        diagnostics.warnings.add(
          `Row ${rowNumber}, column similar_ids: "${similarId}" is not a product yet, so it is not shown.`,
        );
      }
    }

    const id = values.id!;
    if (storedIds.has(id)) continue;
    const lostZerosCause = detectLostZeros(id);
    if (lostZerosCause) {
      diagnostics.addIssue(rowNumber, 'id', lostZerosCause);
      continue;
    }
    if (!values.name_mn && !values.name_en) {
      diagnostics.addIssue(
        rowNumber,
        'name_mn',
        `"${id}" is a new product, so name_mn or name_en is required`,
      );
    }
    if (!values.brand)
      diagnostics.warnings.add(
        `New products without a brand get the brand "${DEFAULT_BRAND_NAME}".`,
      );
    if (!values.category_mn && !values.category_en) {
      diagnostics.warnings.add(
        `New products without a category go to their parent category or to "${DEFAULT_CATEGORY_NAME.en}".`,
      );
    }
    if (!values.price)
      diagnostics.addIssue(
        rowNumber,
        'price',
        `"${id}" is a new product, so a price is required`,
      );
  }
}

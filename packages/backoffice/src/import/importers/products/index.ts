import type { LocalizedText } from '@avdar/domain';

import { foldName } from '../../cells/text';
import type { Diagnostics } from '../../diagnostics';
import type { ImportContext, Importer, ImportRow } from '../../importer';
import { upsertRows } from '../../writer/upsertRows';
import { findStoredProducts } from '../productIds';
import { BrandResolver } from './BrandResolver';
import { CategoryResolver } from './CategoryResolver';
import {
  DEFAULT_BRAND_NAME,
  DEFAULT_CATEGORY_NAME,
  PRODUCT_COLUMNS,
  type ProductValues,
} from './columns';
import { importImages } from './images';
import { validateProducts } from './validation';

function combineNames(mn = '', en = ''): LocalizedText | undefined {
  return mn || en ? { mn, en } : undefined;
}

/** `currentId` is undefined for a new product. */
function resolveCategoryId(
  { rowNumber, values }: ImportRow<ProductValues>,
  currentId: string | undefined,
  categories: CategoryResolver,
  diagnostics: Diagnostics,
): string | undefined {
  const ownName = combineNames(values.category_mn, values.category_en);
  if (!ownName && currentId) return undefined;
  const parentName = combineNames(
    values.parent_category_mn,
    values.parent_category_en,
  );
  const name = ownName ?? parentName ?? DEFAULT_CATEGORY_NAME;
  const id = categories.resolveId(name, parentName, currentId);
  if (!id) {
    const { mn, en } = parentName ?? name;
    diagnostics.addIssue(
      rowNumber,
      'parent_category_mn',
      `several categories are named "${mn || en}"; give a parent category whose name is unique`,
    );
  }
  return id;
}

async function warnOfLabelsAsKeys(
  specKeys: string[],
  { transaction, diagnostics }: ImportContext,
): Promise<void> {
  const definitions = await transaction
    .selectFrom('specDefinitions')
    .select(['key', 'labelMn', 'labelEn'])
    .execute();
  for (const specKey of specKeys) {
    if (definitions.some(({ key }) => key === specKey)) continue;
    const definition = definitions.find(({ labelMn, labelEn }) =>
      [labelMn, labelEn].map(foldName).includes(foldName(specKey)),
    );
    if (definition) {
      diagnostics.warnings.add(
        `Column "spec:${specKey}" creates a second specification with that label; the existing one is "spec:${definition.key}".`,
      );
    }
  }
}

export const productImporter: Importer<ProductValues> = {
  keyColumns: ['id'],
  columns: PRODUCT_COLUMNS,
  amountColumns: ['price'],
  hasSpecColumns: true,
  async applyTable({ rows, specKeys }, context) {
    const { transaction, diagnostics } = context;
    const storedProducts = await findStoredProducts(
      transaction,
      rows.flatMap(({ values }) => [values.id!, ...(values.similar_ids ?? [])]),
    );
    const categoryIdByProduct = new Map(
      storedProducts.map(({ id, categoryId }) => [id, categoryId]),
    );
    validateProducts(rows, new Set(categoryIdByProduct.keys()), diagnostics);
    await warnOfLabelsAsKeys(specKeys, context);

    const imageUrls = await importImages(rows, context);
    const brands = await BrandResolver.load(transaction);
    const categories = await CategoryResolver.load(transaction);
    const productRows = rows.map(row => {
      const { values } = row;
      const currentCategoryId = categoryIdByProduct.get(values.id!);
      const isNew = currentCategoryId === undefined;
      const brandName =
        values.brand ?? (isNew ? DEFAULT_BRAND_NAME : undefined);
      return {
        rowNumber: row.rowNumber,
        values: {
          id: values.id,
          name_mn: values.name_mn ?? (isNew ? values.name_en : undefined),
          name_en: values.name_en,
          brand_id: brandName && brands.resolveId(brandName),
          category_id: resolveCategoryId(
            row,
            currentCategoryId,
            categories,
            diagnostics,
          ),
          price: values.price,
          warranty_months: values.warranty_months,
          specs: specKeys.length > 0 ? (row.specs ?? {}) : undefined,
          images: values.images?.map(
            reference => imageUrls.get(reference) ?? reference,
          ),
          similar_ids: values.similar_ids?.filter(id => id !== values.id),
          promoted: values.promoted,
          active: values.active,
        },
      };
    });

    for (const edit of categories.edits) diagnostics.warnings.add(edit);
    if (!context.dryRun) {
      await brands.saveChanges(transaction);
      await categories.saveChanges(transaction);
    }
    return upsertRows(
      {
        name: 'products',
        keyColumns: this.keyColumns,
        partialColumn: { name: 'specs', keys: new Set(specKeys) },
      },
      productRows,
      context,
    );
  },
};

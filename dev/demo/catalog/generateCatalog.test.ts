import { describe, expect, it } from 'vitest';

import { PROVINCES, WAREHOUSE_ID } from '@avdar/domain';

import { DEMO_CATALOG_OPTIONS } from '../seedDemoData';
import { generateCatalog } from './generateCatalog';

const CYRILLIC = /\p{Script=Cyrillic}/u;
const catalog = generateCatalog(DEMO_CATALOG_OPTIONS);
const countDistinct = field =>
  new Set(catalog.products.map(product => product[field])).size;

describe('generateCatalog', () => {
  it('depends only on its arguments', () => {
    const generate = seed => generateCatalog({ productCount: 200, seed });
    expect(generate(7)).toEqual(generate(7));
    expect(generate(7).products).not.toEqual(generate(8).products);
  });

  it('creates distinct products in every category, and a zone for every province', () => {
    expect(['id', 'nameMn', 'nameEn', 'categoryId'].map(countDistinct)).toEqual(
      [5200, 5200, 5200, 52],
    );
    expect(catalog.deliveryZones).toHaveLength(PROVINCES.length);
  });

  it('translates every name and specification value', () => {
    const isUntranslated = ({ nameMn, nameEn }) =>
      !CYRILLIC.test(nameMn) || CYRILLIC.test(nameEn);
    expect(
      [...catalog.categories, ...catalog.stores, ...catalog.products].filter(
        isUntranslated,
      ),
    ).toEqual([]);

    const translatedValues = new Set(
      catalog.specValues.map(({ key, valueMn }) => `${key},${valueMn}`),
    );
    expect(translatedValues.size).toBe(catalog.specValues.length);
    const values = catalog.products.flatMap(({ specs }) =>
      Object.entries(specs).map(String),
    );
    expect(
      values.filter(
        value => CYRILLIC.test(value) && !translatedValues.has(value),
      ),
    ).toEqual([]);
  });

  it('prices the largest televisions above the smallest', () => {
    const listPrices = size =>
      catalog.products
        .filter(
          ({ categoryId, specs }) =>
            categoryId === 'televisions' && specs.screen_size === size,
        )
        .map(({ price }) => price);
    expect(listPrices('85 inch')).not.toHaveLength(0);
    expect(Math.min(...listPrices('85 inch'))).toBeGreaterThan(
      Math.max(...listPrices('32 inch')),
    );
  });

  it('keeps every promoted product deliverable', () => {
    const deliverableIds = new Set(
      catalog.stock
        .filter(({ locationId, qty }) => locationId === WAREHOUSE_ID && qty > 0)
        .map(({ productId }) => productId),
    );
    expect(
      catalog.products.filter(
        ({ id, promoted }) => promoted && deliverableIds.has(id),
      ),
    ).toHaveLength(12);
  });
});

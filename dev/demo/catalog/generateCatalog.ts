import { createRandom } from '../random';
import type { ColorId } from './colors';
import {
  BRANDS,
  CATEGORIES,
  SPEC_DEFINITIONS,
  SPEC_VALUES,
} from './definitions';
import { CATEGORY_TEMPLATES } from './departments';
import { type DemoProduct, generateProduct } from './generateProduct';
import { type DemoStock, generateStock } from './generateStock';
import { DELIVERY_ZONES, STORES } from './locations';

/** The rows of each catalog table. */
export interface DemoCatalog {
  brands: typeof BRANDS;
  categories: typeof CATEGORIES;
  specDefinitions: typeof SPEC_DEFINITIONS;
  specValues: typeof SPEC_VALUES;
  stores: typeof STORES;
  deliveryZones: typeof DELIVERY_ZONES;
  products: DemoProduct[];
  stock: DemoStock[];
}

const FIRST_PRODUCT_NUMBER = 100_001;
/** The first product of each of these categories is promoted, in this colour. */
const PROMOTED_COLORS: Record<string, ColorId> = {
  televisions: 'black',
  headphones: 'navy',
  smartphones: 'orange',
  laptops: 'silver',
  refrigerators: 'black',
  'washing-machines': 'grey',
  kettles: 'green',
  'coffee-machines': 'red',
  'air-purifiers': 'beige',
  sofas: 'green',
  chests: 'orange',
  beds: 'yellow',
};
const CURATED_FRACTION = 0.2;
const SIMILAR_COUNT = 4;
const MAX_NAME_ATTEMPTS = 8;

/** Returns the same rows for the same arguments. Product ids and names are distinct. */
export function generateCatalog({
  productCount,
  seed,
}: {
  productCount: number;
  seed: number;
}): DemoCatalog {
  const random = createRandom(seed);
  const templates = [...CATEGORY_TEMPLATES];
  // After one product in each category, a category's share follows its number of brands.
  const weightedTemplates = templates.flatMap(entry =>
    Object.keys(entry[1].brands).map(() => entry),
  );
  const usedNames = new Set<string>();
  const hasUsedName = ({ nameMn, nameEn }: DemoProduct): boolean =>
    usedNames.has(nameMn) || usedNames.has(nameEn);

  const products = Array.from({ length: productCount }, (_, index) => {
    const [categoryId, categoryTemplate] =
      templates[index] ?? random.pickItem(weightedTemplates);
    const promotedColor =
      index < templates.length && PROMOTED_COLORS[categoryId];
    const template = promotedColor
      ? { ...categoryTemplate, colors: [promotedColor] }
      : categoryTemplate;
    const id = `AV${FIRST_PRODUCT_NUMBER + index}`;
    let product = generateProduct(id, categoryId, template, random);
    for (
      let attempt = 1;
      attempt < MAX_NAME_ATTEMPTS && hasUsedName(product);
      attempt++
    ) {
      product = generateProduct(id, categoryId, template, random);
    }
    // A large catalog can exhaust a category's model codes.
    if (hasUsedName(product)) {
      product.nameMn += ` (${id})`;
      product.nameEn += ` (${id})`;
    }
    usedNames.add(product.nameMn).add(product.nameEn);
    product.promoted = Boolean(promotedColor);
    return product;
  });

  for (const [categoryId] of templates) {
    const sortedProducts = products
      .filter(product => product.categoryId === categoryId)
      .sort((left, right) => left.price - right.price);
    sortedProducts.forEach((product, index) => {
      if (!product.promoted && random.nextFloat() >= CURATED_FRACTION) return;
      product.similarIds = sortedProducts
        .slice(index + 1, index + 1 + SIMILAR_COUNT)
        .map(({ id }) => id);
    });
  }

  return {
    brands: BRANDS,
    categories: CATEGORIES,
    specDefinitions: SPEC_DEFINITIONS,
    specValues: SPEC_VALUES,
    stores: STORES,
    deliveryZones: DELIVERY_ZONES,
    products,
    stock: products.flatMap(product => generateStock(product, random)),
  };
}

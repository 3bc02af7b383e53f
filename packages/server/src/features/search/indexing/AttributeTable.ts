import type { LocalizedText } from '@avdar/domain';

import { getCategoryPath } from '../../catalog/categoryTree';
import type { Definitions } from '../../catalog/Definitions';
import type { ProductRecord } from '../../catalog/queries';
import { parseSpecValue, type SpecValue } from '../../catalog/specs';
import { splitCategoryName } from './categoryNames';
import { analyzeField, type Field, FIELDS, type Occurrence } from './fields';
import type { Vocabulary } from './Vocabulary';

/** The brands, the categories, or the values of one specification key. */
export interface Facet {
  key: string;
  field: Field;
  attributesByValue: Map<string, Attribute>;
  /** Memoizes resolution under the current definitions. */
  attributesByStoredValue: Map<string, Attribute>;
}

/** One value of a facet. Its text is analyzed once, for all the products that have it. */
export interface Attribute extends SpecValue {
  id: number;
  facet: Facet;
  occurrences: Occurrence[];
  searchText: string;
  /** Documents below this number were indexed with an earlier `searchText`. */
  firstCurrentDocument: number;
  /** The serialized start of this facet value, filled on first use. */
  jsonPrefix: string | undefined;
}

interface AttributeDescription extends SpecValue {
  texts: string[];
  ancestorTexts?: string[];
}

const listTranslations = ({ mn, en }: LocalizedText): string[] => [mn, en];

function createFacet(key: string, field: Field): Facet {
  return {
    key,
    field,
    attributesByValue: new Map(),
    attributesByStoredValue: new Map(),
  };
}

export function describeBrand(
  definitions: Definitions,
  id: string,
): AttributeDescription {
  const name = definitions.getBrandName(id);
  const label = { mn: name, en: name };
  return { value: id, label, quantity: undefined, texts: [name] };
}

function describeCategory(
  definitions: Definitions,
  id: string,
): AttributeDescription {
  const category = definitions.categories.get(id);
  const label = category?.name ?? { mn: id, en: id };
  return {
    value: id,
    label,
    quantity: undefined,
    texts: listTranslations(label),
    // A sofa is "Furniture", but a speaker under "TV & audio" is no TV.
    ancestorTexts: getCategoryPath(category?.parent)
      .flatMap(ancestor => listTranslations(ancestor.name))
      .filter(name => splitCategoryName(name).length === 1),
  };
}

function describeSpec(
  definitions: Definitions,
  storedValue: string,
  key: string,
): AttributeDescription {
  const definition = definitions.getSpecDefinition(key);
  const specValue = parseSpecValue(definition, storedValue);
  // Shoppers search for a feature by its name, not for "yes".
  if (/^(?:no|үгүй)$/i.test(specValue.label.en))
    return { ...specValue, texts: [] };
  const isFeature = /^(?:yes|тийм)$/i.test(specValue.label.en);
  const { label } = isFeature ? definition : specValue;
  return { ...specValue, texts: listTranslations(label) };
}

/** Numbers every brand, category and specification value, so that filters and counts are array lookups. */
export class AttributeTable {
  readonly list: Attribute[] = [];
  readonly brands = createFacet('brand', FIELDS.brand);
  readonly categories = createFacet('category', FIELDS.category);
  readonly specs = new Map<string, Facet>();

  constructor(
    private readonly vocabulary: Vocabulary,
    private definitions: Definitions,
    private readonly documents: { readonly count: number },
  ) {}

  setDefinitions(definitions: Definitions): void {
    this.definitions = definitions;
    for (const facet of [
      this.brands,
      this.categories,
      ...this.specs.values(),
    ]) {
      facet.attributesByStoredValue.clear();
    }
  }

  /** Returns the product's brand, its category, and then its specification values. */
  resolveProduct({ brandId, categoryId, specs }: ProductRecord): Attribute[] {
    const attributes = [
      this.resolveValue(this.brands, brandId, describeBrand),
      this.resolveValue(this.categories, categoryId, describeCategory),
    ];
    for (const key in specs) {
      const storedValue = specs[key]!;
      if (!storedValue.trim()) continue;
      let facet = this.specs.get(key);
      if (!facet) this.specs.set(key, (facet = createFacet(key, FIELDS.spec)));
      attributes.push(this.resolveValue(facet, storedValue, describeSpec));
    }
    return attributes;
  }

  findAttribute(facet: Facet, value: string): Attribute | undefined {
    return facet.attributesByValue.get(getValueKey(facet, value));
  }

  private resolveValue(
    facet: Facet,
    storedValue: string,
    describeValue: typeof describeSpec,
  ): Attribute {
    const memoizedAttribute = facet.attributesByStoredValue.get(storedValue);
    if (memoizedAttribute) return memoizedAttribute;

    const description = describeValue(this.definitions, storedValue, facet.key);
    const { value, label, quantity, texts, ancestorTexts = [] } = description;
    const attribute =
      this.findAttribute(facet, value) ?? this.addAttribute(facet, description);
    Object.assign(attribute, { value, label, quantity, jsonPrefix: undefined });

    const searchText = JSON.stringify([texts, ancestorTexts]).toLowerCase();
    if (searchText !== attribute.searchText) {
      attribute.searchText = searchText;
      attribute.firstCurrentDocument = this.documents.count;
      attribute.occurrences = [
        ...analyzeField(this.vocabulary, facet.field, texts),
        ...analyzeField(
          this.vocabulary,
          FIELDS.ancestorCategory,
          ancestorTexts,
        ),
      ];
    }
    facet.attributesByStoredValue.set(storedValue, attribute);
    return attribute;
  }

  private addAttribute(
    facet: Facet,
    { value, label, quantity }: SpecValue,
  ): Attribute {
    const attribute: Attribute = {
      id: this.list.length,
      facet,
      value,
      label,
      quantity,
      occurrences: [],
      searchText: '',
      firstCurrentDocument: 0,
      jsonPrefix: undefined,
    };
    this.list.push(attribute);
    facet.attributesByValue.set(getValueKey(facet, value), attribute);
    return attribute;
  }
}

/** Ids are case-sensitive; specification values are not. */
function getValueKey(facet: Facet, value: string): string {
  return facet.field === FIELDS.spec ? value.toLowerCase() : value;
}

import { appendToGroup } from '../search/indexing/groups';
import { buildCategoryTree, type CategoryNode } from './categoryTree';
import type { DefinitionRows } from './queries';
import { createDefaultSpecDefinition, type SpecDefinition } from './specs';

const normalizeName = (name: string): string => name.trim().toLowerCase();

/** An immutable snapshot of the small tables that describe products. */
export class Definitions {
  readonly brandNames = new Map<string, string>();
  readonly categories: Map<string, CategoryNode>;
  readonly synonymGroups: string[][];
  private readonly specs = new Map<string, SpecDefinition>();
  private readonly brandIdsByName = new Map<string, string[]>();
  private readonly categoriesByName = new Map<string, CategoryNode[]>();

  constructor(rows: DefinitionRows) {
    for (const { id, name } of rows.brands) {
      this.brandNames.set(id, name);
      appendToGroup(this.brandIdsByName, normalizeName(name), id);
    }
    this.categories = buildCategoryTree(rows.categories);
    for (const category of this.categories.values()) {
      for (const name of Object.values(category.name).filter(Boolean)) {
        appendToGroup(this.categoriesByName, normalizeName(name), category);
      }
    }
    for (const row of rows.specDefinitions) {
      this.specs.set(row.key, {
        key: row.key,
        label: { mn: row.labelMn, en: row.labelEn },
        unit: { mn: row.unitMn || row.unitEn, en: row.unitEn || row.unitMn },
        filterable: row.filterable,
        sortOrder: row.sortOrder,
        translations: new Map(),
      });
    }
    for (const { key, valueMn, valueEn } of rows.specValues) {
      const definition = this.getSpecDefinition(key);
      const label = { mn: valueMn, en: valueEn };
      definition.translations
        .set(normalizeName(valueEn), label)
        .set(normalizeName(valueMn), label);
      this.specs.set(key, definition);
    }
    this.synonymGroups = rows.synonyms.map(row =>
      [row.term, ...row.synonyms].flat(Infinity),
    );
  }

  /** A product's notification can precede that of its new brand, whose id then stands in. */
  getBrandName(brandId: string): string {
    return this.brandNames.get(brandId) ?? brandId;
  }

  getSpecDefinition(key: string): SpecDefinition {
    return this.specs.get(key) ?? createDefaultSpecDefinition(key);
  }

  findBrandIds(idOrName: string): string[] {
    if (this.brandNames.has(idOrName)) return [idOrName];
    return this.brandIdsByName.get(normalizeName(idOrName)) ?? [];
  }

  findCategoriesByName(name: string): CategoryNode[] {
    return this.categoriesByName.get(normalizeName(name)) ?? [];
  }

  findCategories(idOrName: string): CategoryNode[] {
    const category = this.categories.get(idOrName);
    return category ? [category] : this.findCategoriesByName(idOrName);
  }
}

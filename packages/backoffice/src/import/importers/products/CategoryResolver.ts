import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import type { LocalizedText } from '@avdar/domain';

import { foldName } from '../../cells/text';
import { createUniqueSlug } from './slug';

interface Category {
  id: string;
  parentId: string | null;
  nameMn: string;
  nameEn: string;
}

/** At least one language is not empty. */
type CategoryName = LocalizedText;

const FIELD_LABELS = {
  parentId: 'parent',
  nameMn: 'Mongolian name',
  nameEn: 'English name',
};

/** Maps category names to ids, and collects the categories that are new, translated or given a parent. */
export class CategoryResolver {
  /** Describes each change to a stored category, which the product counts do not show. */
  readonly edits: string[] = [];
  private readonly createdCategories = new Set<Category>();
  private readonly categoryById = new Map<string, Category>();
  private readonly categoriesByName = new Map<string, Set<Category>>();
  private readonly changedCategories = new Set<Category>();
  /** The first row that names a category in both languages decides its translation. */
  private readonly translatedCategories = new Set<Category>();

  static async load(database: Database): Promise<CategoryResolver> {
    const resolver = new CategoryResolver();
    const categories = await database
      .selectFrom('categories')
      .select(['id', 'parentId', 'nameMn', 'nameEn'])
      .orderBy('id')
      .execute();
    for (const category of categories) resolver.indexCategory(category);
    return resolver;
  }

  /** Returns undefined if several subcategories have `name`, and neither `parentName` nor `currentId` selects one. */
  resolveId(
    name: CategoryName,
    parentName?: CategoryName,
    currentId?: string,
  ): string | undefined {
    if (
      !parentName ||
      foldName(parentName.mn || parentName.en) === foldName(name.mn || name.en)
    ) {
      return this.resolveByName(name, currentId)?.id;
    }
    const parent = this.resolveByName(
      parentName,
      this.categoryById.get(currentId ?? '')?.parentId,
    );
    return parent && this.resolveChild(name, parent).id;
  }

  async saveChanges(database: Database): Promise<void> {
    if (this.changedCategories.size === 0) return;
    await sql`
      INSERT INTO categories (id, parent_id, name_mn, name_en)
      SELECT * FROM jsonb_to_recordset(${JSON.stringify([...this.changedCategories])})
        AS changed (id text, "parentId" text, "nameMn" text, "nameEn" text)
      ON CONFLICT (id) DO UPDATE
      SET parent_id = excluded.parent_id, name_mn = excluded.name_mn, name_en = excluded.name_en
    `.execute(database);
  }

  private resolveByName(
    name: CategoryName,
    preferredId?: string | null,
  ): Category | undefined {
    const matches = this.findMatches(name);
    const category =
      matches.length <= 1
        ? (matches[0] ?? this.createCategory(name))
        : (matches.find(({ id }) => id === preferredId) ??
          matches.find(({ parentId }) => !parentId));
    return category && this.applyTranslation(category, name);
  }

  private resolveChild(name: CategoryName, parent: Category): Category {
    const matches = this.findMatches(name);
    // Departments may each have an "Accessories", so only a category without a parent or children is moved.
    const category =
      matches.find(({ parentId }) => parentId === parent.id) ??
      matches.find(match => match !== parent && this.isStandalone(match)) ??
      this.createCategory(name);
    this.updateCategory(category, 'parentId', parent.id);
    return this.applyTranslation(category, name);
  }

  private findMatches({ mn, en }: CategoryName): Category[] {
    const listByName = (text: string): Category[] => [
      ...(this.categoriesByName.get(foldName(text)) ?? []),
    ];
    const matches = listByName(mn || en);
    // A category from an English-only file has its English name in both languages.
    return matches.length > 0
      ? matches
      : listByName(en).filter(({ nameMn, nameEn }) => nameMn === nameEn);
  }

  private isStandalone({ id, parentId }: Category): boolean {
    return (
      !parentId &&
      ![...this.categoryById.values()].some(other => other.parentId === id)
    );
  }

  private applyTranslation(
    category: Category,
    { mn, en }: CategoryName,
  ): Category {
    if (mn && en && mn !== en && !this.translatedCategories.has(category)) {
      this.translatedCategories.add(category);
      if (category.nameMn === category.nameEn)
        this.updateCategory(category, 'nameMn', mn);
      if (foldName(category.nameEn) !== foldName(en))
        this.updateCategory(category, 'nameEn', en);
      this.indexCategory(category);
    }
    return category;
  }

  private createCategory({ mn, en }: CategoryName): Category {
    const category = {
      id: createUniqueSlug(en || mn, this.categoryById),
      parentId: null,
      nameMn: mn || en,
      nameEn: en,
    };
    this.indexCategory(category);
    this.createdCategories.add(category);
    this.changedCategories.add(category);
    return category;
  }

  private updateCategory(
    category: Category,
    field: keyof typeof FIELD_LABELS,
    value: string,
  ): void {
    if (category[field] === value) return;
    category[field] = value;
    if (!this.createdCategories.has(category))
      this.edits.push(
        `The ${FIELD_LABELS[field]} of category ${category.id} changes to "${value}".`,
      );
    this.changedCategories.add(category);
  }

  private indexCategory(category: Category): void {
    this.categoryById.set(category.id, category);
    for (const name of [category.nameMn, category.nameEn]
      .filter(Boolean)
      .map(foldName)) {
      this.categoriesByName.set(
        name,
        (this.categoriesByName.get(name) ?? new Set<Category>()).add(category),
      );
    }
  }
}

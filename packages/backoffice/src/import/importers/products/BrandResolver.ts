import type { Database } from '@avdar/database';

import { foldName } from '../../cells/text';
import { insertRecords } from '../../writer/statements';
import { createUniqueSlug } from './slug';

type Brand = { id: string; name: string };

/** Maps brand names to ids, and collects the brands that do not exist yet. */
export class BrandResolver {
  private readonly ids: Set<string>;
  private readonly idByName: Map<string, string>;
  private readonly newBrands: Brand[] = [];

  private constructor(brands: Brand[]) {
    this.ids = new Set(brands.map(brand => brand.id));
    this.idByName = new Map(brands.map(({ id, name }) => [foldName(name), id]));
  }

  static async load(database: Database): Promise<BrandResolver> {
    return new BrandResolver(
      await database
        .selectFrom('brands')
        .select(['id', 'name'])
        .orderBy('id', 'desc')
        .execute(),
    );
  }

  resolveId(name: string): string {
    const foldedName = foldName(name);
    let id = this.idByName.get(foldedName);
    if (!id) {
      id = createUniqueSlug(name, this.ids);
      this.ids.add(id);
      this.idByName.set(foldedName, id);
      this.newBrands.push({ id, name });
    }
    return id;
  }

  async saveChanges(database: Database): Promise<void> {
    if (this.newBrands.length > 0)
      await insertRecords(
        database,
        { name: 'brands', keyColumns: ['id'] },
        this.newBrands,
      );
  }
}

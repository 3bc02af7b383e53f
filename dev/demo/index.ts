import type { Database } from '@avdar/database';

export async function seedDemoData(_options: {
  database: Database;
  mediaDirectory: string;
}): Promise<void> {}

export function registerDemoPictures(
  _root: unknown,
  _mediaDirectory: string,
): void {}

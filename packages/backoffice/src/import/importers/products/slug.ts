import { foldName } from '../../cells/text';

const MAX_SLUG_LENGTH = 80;

/** Returns an id for URLs, such as `washing-machine`, that `usedIds` does not contain. */
export function createUniqueSlug(
  name: string,
  usedIds: { has(id: string): boolean },
): string {
  const words = foldName(name).match(/[\p{L}\d]+/gu) ?? ['item'];
  const baseSlug = [...words.join('-')].slice(0, MAX_SLUG_LENGTH).join('');
  let slug = baseSlug;
  for (let suffix = 2; usedIds.has(slug); suffix++)
    slug = `${baseSlug}-${suffix}`;
  return slug;
}

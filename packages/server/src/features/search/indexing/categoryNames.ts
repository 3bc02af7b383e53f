const ENUMERATION_PATTERN = /\s*(?:[,&|/+]|\s(?:and|ба|болон)\s)\s*/i;

/** Splits a category name into the product types that it lists: "Dressers & Chests". */
export function splitCategoryName(name: string): string[] {
  const parts = name.split(ENUMERATION_PATTERN).filter(Boolean);
  // In "Coffee & Cocktail Tables" the singular first part shares the plural noun of a later one.
  let sharedNoun: string | undefined;
  return parts.reverse().map(part => {
    if (/s$/i.test(part)) sharedNoun = / (\w+)$/.exec(part)?.[1];
    else if (sharedNoun) return `${part} ${sharedNoun}`;
    return part;
  });
}

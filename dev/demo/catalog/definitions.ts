import { COLORS } from './colors';
import { CATEGORY_TEMPLATES, DEPARTMENTS } from './departments';
import { SPECS } from './specs';
import { parseTextPair, type TextPair } from './template';

const TEMPLATES = [...CATEGORY_TEMPLATES.values()];

export function getBrandId(name: string): string {
  return name.toLowerCase().replace(/\W+/g, '-');
}

export const BRANDS = [
  ...new Set(TEMPLATES.flatMap(({ brands }) => Object.keys(brands))),
].map(name => ({ id: getBrandId(name), name }));

export const CATEGORIES = Object.entries(DEPARTMENTS)
  .flatMap(([parentId, department]) => [
    { id: parentId, parentId: null, name: department.name },
    ...Object.entries(department.categories).map(([id, { name }]) => ({
      id,
      parentId,
      name,
    })),
  ])
  .map(({ id, parentId, name }, sortOrder) => {
    const { mn, en } = parseTextPair(name);
    return { id, parentId, nameMn: mn, nameEn: en, sortOrder };
  });

export const SPEC_DEFINITIONS = Object.entries(SPECS).map(
  ([key, [labelPair, unitPair]], sortOrder) => {
    const label = parseTextPair(labelPair);
    const unit = parseTextPair(unitPair ?? '');
    return {
      key,
      labelMn: label.mn,
      labelEn: label.en,
      unitMn: unit.mn,
      unitEn: unit.en,
      sortOrder,
    };
  },
);

function listTextOptions(key: string): Set<TextPair> {
  if (key === 'color')
    return new Set(Object.values(COLORS).map(({ name }) => name));
  return new Set(
    TEMPLATES.flatMap(
      ({ specs }) => specs[key as keyof typeof specs] ?? [],
    ).filter(option => typeof option === 'string'),
  );
}

export const SPEC_VALUES = Object.keys(SPECS).flatMap(key =>
  [...listTextOptions(key)]
    .map(parseTextPair)
    .filter(({ mn, en }) => mn !== en)
    .map(({ mn, en }) => ({ key, valueMn: mn, valueEn: en })),
);

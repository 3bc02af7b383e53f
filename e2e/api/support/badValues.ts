import fc from 'fast-check';
import type * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;
export type FieldPath = (string | number)[];

const SEED = 20270107;
const NESTING_DEPTH = 20_000;
const PLACEHOLDER = '<bad value>';

const BAD_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a\udfff',
  '\r\nx-injected: 1',
  '\u202e😀İ',
  '\'"\\%_${}$&<b>',
  '..',
  'constructor',
  '__proto__',
  'toString',
  '-1',
  '1.5',
  '1e400',
  'NaN',
  '9'.repeat(30),
  '00000000-0000-0000-0000-000000000000',
  'ө'.repeat(100),
  ...fc.sample(fc.string({ unit: 'binary' }), { seed: SEED, numRuns: 2 }),
];

/** JSON texts, because some have no JavaScript value or exceed the stack of `JSON.stringify`. */
export const BAD_JSON_VALUES = [
  ...BAD_STRINGS.map(text => JSON.stringify(text)),
  ...'null true 0 -0 -1 1.5 2147483648 9007199254740991 -9007199254740991 1e21 1e400'.split(
    ' ',
  ),
  ...'[] [null] {} {"length":1e9} {"toString":1,"constructor":1}'.split(' '),
  '{"__proto__":{"isPolluted":true}}',
  '{"constructor":{"prototype":{"isPolluted":true}}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}null${'}'.repeat(NESTING_DEPTH)}`,
  ...fc.sample(fc.json(), { seed: SEED, numRuns: 2 }),
];

/** Times at or beyond the ends of JavaScript's and PostgreSQL's ranges. */
export const BAD_JSON_TIMES = [
  Date.UTC(9999, 0),
  Date.UTC(10_000, 0),
  8.64e15 + 1,
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+15:59',
  '9999-12-31T23:59:59.999-15:59',
  '2027-02-30T00:00:00Z',
  '2027-01-01T00:00:00+23:59',
].map(time => JSON.stringify(time));

/** Lists `schema` and every field below it, with the first element standing for an array. */
export function listFields(
  schema: JsonSchema,
  path: FieldPath = [],
): { path: FieldPath; schema: JsonSchema }[] {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap(variant => listFields(variant, path));
  return [
    { path, schema },
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
      listFields(field as JsonSchema, [...path, name]),
    ),
    ...(schema.items
      ? listFields(schema.items as JsonSchema, [...path, 0])
      : []),
  ];
}

/** Returns the values on and just past each bound of `schema`. */
export function listBoundaryValues({
  minimum,
  maximum,
  maxLength,
}: JsonSchema): (string | number)[] {
  return [
    ...(minimum === undefined ? [] : [minimum - 1, minimum]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined
      ? []
      : ['я'.repeat(maxLength), 'я'.repeat(maxLength + 1)]),
  ];
}

function insertPlaceholder(
  target: unknown,
  [key, ...rest]: FieldPath,
): unknown {
  if (key === undefined) return PLACEHOLDER;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, target);
  return Object.assign(copy, {
    [key]: insertPlaceholder(Reflect.get(copy, key), rest),
  });
}

/** Returns the JSON text of `target` with `json` at `path`. */
export function replaceJsonField(
  target: unknown,
  path: FieldPath,
  json: string,
): string {
  return JSON.stringify(insertPlaceholder(target, path)).replace(
    `"${PLACEHOLDER}"`,
    () => json,
  );
}

/** Percent-encoded values for a path or query string, including invalid encodings. */
export const BAD_URL_VALUES = [
  ...BAD_STRINGS.filter(text => !/\p{Surrogate}/u.test(text)).map(
    encodeURIComponent,
  ),
  ...'% %zz %ff %ED%A0%80 %2e%2e%2f%2e%2e%2f %2F'.split(' '),
  'a'.repeat(300),
  'a'.repeat(2000),
];

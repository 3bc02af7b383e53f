import { type ProductQuery, SPEC_PARAM_PREFIXES } from '@avdar/domain';

/** Returns the query string of GET /products, without the question mark. */
export function formatProductQuery({
  brands,
  specs = {},
  ...scalarParams
}: ProductQuery): string {
  const params: [string, unknown][] = [
    ...Object.entries(scalarParams),
    ['brand', brands],
    ...Object.entries(specs).flatMap(([key, filter]): [string, unknown][] => [
      [SPEC_PARAM_PREFIXES.values + key, filter.values],
      [SPEC_PARAM_PREFIXES.min + key, filter.min],
      [SPEC_PARAM_PREFIXES.max + key, filter.max],
    ]),
  ];
  const entries = params.flatMap(([name, values]) =>
    [values]
      .flat()
      .filter(value => value !== undefined && value !== '' && value !== false)
      .map((value): [string, string] => [name, String(value)]),
  );
  return new URLSearchParams(entries).toString();
}

import { ERROR_STATUSES } from '@avdar/domain';

import en from './resources/en';
import mn from './resources/mn';

/** Replaces each text by its sorted variables. A plural form may spell out its count. */
function extractVariables(resources) {
  return JSON.parse(JSON.stringify(resources), (_key, value) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{(?!count\b)\w+/g))].sort()
      : value,
  );
}

test('both languages have the same keys and variables', () => {
  expect(extractVariables(en)).toEqual(extractVariables(mn));
});

test('every error code of the API has a message', () => {
  const translatedCodes = Object.values(mn).flatMap(({ errors = {} }) =>
    Object.keys(errors),
  );
  expect(
    Object.keys(ERROR_STATUSES).filter(code => !translatedCodes.includes(code)),
  ).toEqual([]);
});

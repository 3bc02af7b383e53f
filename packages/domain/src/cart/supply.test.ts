import { expect, test } from 'vitest';

import {
  findPickupStoreIds,
  getAvailableQty,
  getMaxAvailableQty,
  partitionLinesBySupply,
} from './supply';

const television = { qty: 2, stock: { warehouse: 5, central: 2, darkhan: 1 } };
const sofa = { qty: 1, stock: { central: 1, darkhan: 3 } };

test('a location supplies a line only if it holds the whole quantity', () => {
  expect(partitionLinesBySupply([television, sofa], 'warehouse')).toEqual({
    suppliedLines: [television],
    unsuppliedLines: [sofa],
  });
  expect(
    partitionLinesBySupply([television, sofa], 'darkhan').suppliedLines,
  ).toEqual([sofa]);
});

test('pickup stores hold every line and exclude the warehouse', () => {
  expect(findPickupStoreIds([television])).toEqual(['central']);
  expect(findPickupStoreIds([sofa, television])).toEqual(['central']);
  expect(findPickupStoreIds([])).toEqual([]);
});

test('the stock of different locations is not summed', () => {
  expect(getMaxAvailableQty(television)).toBe(5);
  expect(getMaxAvailableQty({ qty: 1, stock: {} })).toBe(0);
});

test('a location without stock has 0, whatever its id', () => {
  expect(getAvailableQty(sofa, 'constructor')).toBe(0);
});

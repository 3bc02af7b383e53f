/** Returns `array` if it holds `length` elements, otherwise a larger copy. */
export function ensureCapacity<NumberArray extends Int32Array | Float64Array>(
  array: NumberArray,
  length: number,
): NumberArray {
  if (length <= array.length) return array;
  const ArrayType = array.constructor as new (length: number) => NumberArray;
  const largerArray = new ArrayType(Math.ceil(length * 1.5));
  largerArray.set(array);
  return largerArray;
}

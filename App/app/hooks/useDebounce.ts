import { useEffect, useState } from 'react';

/**
 * Returns `value` once it has stayed unchanged for `delayMs`.
 * The use-debounce package stops updating if its timer fires inside a hidden `Activity`.
 */
export function useDebounce<Value>(value: Value, delayMs: number): Value {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settledValue;
}

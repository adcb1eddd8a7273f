import {useEffect, useState} from 'react';

/** Returns `value` once it has not changed for `delayMs`. Pass a primitive or a memoized object. */
export function useDebouncedValue(value, delayMs = 200) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);
  return debouncedValue;
}

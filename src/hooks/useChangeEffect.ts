import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` after each change of `value`, and not on mount. */
export function useChangeEffect<Value>(
  value: Value,
  onChange: (previousValue: Value) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  const previousValueRef = useRef(value);

  useEffect(() => {
    const previousValue = previousValueRef.current;
    previousValueRef.current = value;
    if (previousValue !== value) {
      handleChange(previousValue);
    }
  }, [value]);
}

import {useEffect, useEffectEvent, useRef} from 'react';

/** Calls `onChange` after each change of `value`, and not on mount. */
export function useChangeEffect(value, onChange) {
  const previousValue = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      handleChange();
    }
  }, [value]);
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** A memoised value whose parts keep their identity while they are equal, so that only changed rows are drawn again. */
export function useUnchangedParts<Value>(value: Value): Value {
  const [last, setLast] = useState({ value, shared: value });
  if (last.value === value) return last.shared;
  const shared = replaceEqualDeep(last.shared, value);
  setLast({ value, shared });
  return shared;
}

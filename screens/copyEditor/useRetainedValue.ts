import { useState } from 'react';

/**
 * Returns `value`, or the last defined one while `scope` is unchanged. An editor uses it so that a
 * reload or a deletion elsewhere does not unmount the form and lose what was typed.
 */
export function useRetainedValue<Value>(
  value: Value | undefined,
  scope: string | undefined,
): Value | undefined {
  const [retained, setRetained] = useState({ value, scope });
  if (value !== undefined && (value !== retained.value || scope !== retained.scope)) {
    setRetained({ value, scope });
  }
  return value ?? (scope === retained.scope ? retained.value : undefined);
}

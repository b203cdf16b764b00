import { useEffect, useEffectEvent } from 'react';

/** A refusal is about what was sent, so it goes once the form says something else. */
export function useClearOnEdit(
  form: { values: object },
  action: { clear(): void },
) {
  const clear = useEffectEvent(() => action.clear());
  useEffect(() => clear(), [form.values]);
}

import { useMemo } from 'react';
import { SETTINGS_DOC } from '@domain/carrier/collections';
import { useLiveDoc } from './useLive';

/** The carrier's switches and limits, kept current. Until they are known, their defaults. */
export function useCarrierSettings() {
  const { data } = useLiveDoc(SETTINGS_DOC, { keep: true });
  return useMemo(() => SETTINGS_DOC.schema.parse(data), [data]);
}

import { useState } from 'react';
import { mustUpdate } from '@domain/carrier/appVersion';
import { APP_VERSION } from '../../config/appVersion';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { updateApp } from '../../services/updateApp';

export function useUpdate() {
  const [storeOpens, setStoreOpens] = useState(true);
  return {
    required: mustUpdate(APP_VERSION, useCarrierSettings()),
    storeOpens,
    start: () => updateApp().then(setStoreOpens),
  };
}

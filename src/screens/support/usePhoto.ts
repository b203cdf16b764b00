import { useState } from 'react';
import { checkPhoto } from '@domain/support/photo';
import { useAction } from '../../hooks/useAction';
import { devicePhotos } from '../../services/photo/devicePhotos';
import type { PhotoSource } from '../../services/photo/PhotoPicker';

/** The optional photo of a new case. */
export function usePhoto() {
  const [chosen, setChosen] = useState<{ base64: string; uri: string }>();
  const picking = useAction(async (source: PhotoSource) => {
    const picked = await devicePhotos.pick(source);
    if (!picked.ok || !picked.base64) {
      return picked;
    }
    const checked = checkPhoto(picked.base64);
    if (checked.ok) {
      setChosen({ base64: picked.base64, uri: checked.uri });
    }
    return checked;
  });
  return {
    chosen,
    picking,
    sources: devicePhotos.sources,
    remove: () => setChosen(undefined),
  };
}

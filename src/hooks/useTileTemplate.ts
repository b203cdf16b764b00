import { useEffect, useState } from 'react';
import { tileTemplate } from '../services/mapTiles';

/** Undefined until the phone's map can read the tiles. */
export function useTileTemplate(scheme: string) {
  const [templates, setTemplates] = useState<Record<string, string>>({});
  useEffect(() => {
    tileTemplate(scheme).then(template =>
      setTemplates(others => ({ ...others, [scheme]: template })),
    );
  }, [scheme]);
  return templates[scheme];
}

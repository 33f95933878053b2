import { useEffect, useState } from 'react';

import { logFailure } from '@/src/device/logFailure';
import { createLettering, type Lettering } from '@/src/plot/scene';
import { useApp } from './useApp';

let loaded: Lettering | null = null;

/** The canvas's font, loaded on first use. */
export function useLettering(): Lettering | null {
  const { loadFont } = useApp().device;
  const [lettering, setLettering] = useState(loaded);
  useEffect(() => {
    if (!lettering)
      loadFont()
        .then((bytes) => setLettering((loaded = createLettering(bytes))))
        .catch(logFailure);
  }, [lettering, loadFont]);
  return lettering;
}

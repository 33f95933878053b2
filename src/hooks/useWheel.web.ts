import { useEffect } from 'react';

import type { UseWheel } from './useWheel';

export const useWheel: UseWheel = (view, onWheel) => {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listener = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      onWheel({ x: event.clientX - left, y: event.clientY - top }, { x: event.deltaX, y: event.deltaY });
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view, onWheel]);
};

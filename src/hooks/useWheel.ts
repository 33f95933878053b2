import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Point } from '@/src/plot/axes';

export type UseWheel = (view: RefObject<View | null>, onWheel: (at: Point, delta: Point) => void) => void;

/** Phones have no wheel; see the browser's twin. */
export const useWheel: UseWheel = () => {};

import type { Box } from '@/src/audio/dsp/regionGain';
import { clamp } from '@/src/audio/pcm';
import {
  along,
  plotFractions,
  rectOfBox,
  type Point,
  type Projection,
  type Rect,
  type Span,
  type Viewport,
} from './axes';

const MAX_ZOOM = 64;
/** Fingers closer than this along an axis say nothing reliable about zooming it. */
const MIN_SPREAD = 60;
const TOUCH_SIZE = 44;

/** Zooms by `factor`, and moves what was at fraction `grabbed` of the span to fraction `dropped`. */
function moveSpan(span: Span, factor: number, grabbed: number, dropped: number): Span {
  'worklet';
  const size = clamp((span.to - span.from) / factor, 1 / MAX_ZOOM, 1);
  const from = clamp(along(span, grabbed) - dropped * size, 0, 1 - size);
  return { from, to: from + size };
}

export function zoomView(
  view: Viewport,
  plot: Rect,
  factors: Point,
  grabbed: Point,
  dropped: Point,
): Viewport {
  'worklet';
  const [before, after] = [plotFractions(grabbed, plot), plotFractions(dropped, plot)];
  return {
    time: moveSpan(view.time, factors.x, before.x, after.x),
    frequency: moveSpan(view.frequency, factors.y, before.y, after.y),
  };
}

/** The view after two fingers moved. Each axis zooms by the fingers' spread along it. */
export function pinchView(view: Viewport, plot: Rect, before: Point[], after: Point[]): Viewport {
  'worklet';
  const middle = ([a, b]: Point[]): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  const spread = ([a, b]: Point[], axis: keyof Point): number =>
    Math.max(MIN_SPREAD, Math.abs(a[axis] - b[axis]));
  const factors = {
    x: spread(after, 'x') / spread(before, 'x'),
    y: spread(after, 'y') / spread(before, 'y'),
  };
  return zoomView(view, plot, factors, middle(before), middle(after));
}

/** The smallest box under a finger. A thin one counts as a whole touch target. */
export function boxAt<T extends Box>(
  point: Point,
  boxes: readonly T[],
  projection: Projection,
): T | undefined {
  const covers = (start: number, size: number, at: number): boolean =>
    Math.abs(at - start - size / 2) <= Math.max(size, TOUCH_SIZE) / 2;
  return boxes
    .map((box) => ({ box, ...rectOfBox(box, projection) }))
    .filter(({ x, y, width, height }) => covers(x, width, point.x) && covers(y, height, point.y))
    .sort((a, b) => a.width * a.height - b.width * b.height)[0]?.box;
}

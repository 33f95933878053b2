import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';

import type { Spectrogram } from '@/src/audio/dsp/spectrogram';
import { createPace, JobCancelled } from '@/src/audio/pace';
import { logFailure } from '@/src/device/logFailure';
import { plotRect, WHOLE_VIEW, type Axes, type Size, type Viewport } from '@/src/plot/axes';
import { rasterize } from '@/src/plot/raster';
import { toLayer, type Layer } from '@/src/plot/scene';
import { useApp } from './useApp';

interface Painted {
  layer: Layer;
  spectrogram: Spectrogram;
  axes: Axes;
}

/** Finer than this costs time, and shows nothing more of 1,025 bins. */
const MAX_PIXELS_PER_POINT = 2;

/** The last image finished, which stays until the next is ready. */
function usePainted(
  spectrogram: Spectrogram | null,
  axes: Axes,
  size: Size,
  viewport: Viewport | null,
): Painted | null {
  const { pause } = useApp().device;
  const [painted, setPainted] = useState<Painted | null>(null);
  useEffect(() => {
    if (!spectrogram || !viewport) return;
    const signal = { aborted: false };
    const plot = plotRect(size);
    const density = Math.min(PixelRatio.get(), MAX_PIXELS_PER_POINT);
    const pixels = { width: plot.width * density, height: plot.height * density };
    rasterize(spectrogram, axes, viewport, pixels, createPace({ pause, signal }))
      .then((raster) => setPainted({ layer: toLayer(raster), spectrogram, axes }))
      .catch((error) => error instanceof JobCancelled || logFailure(error));
    return () => void (signal.aborted = true);
  }, [spectrogram, axes, size, viewport, pause]);
  return painted;
}

/** The whole spectrogram, which fills in during a pinch, and over it a sharp image of the view at rest. */
export function useLayers(
  spectrogram: Spectrogram | null,
  axes: Axes,
  size: Size,
  viewport: Viewport,
): Layer[] {
  const isZoomed = viewport !== WHOLE_VIEW;
  const whole = usePainted(spectrogram, axes, size, WHOLE_VIEW);
  const detail = usePainted(spectrogram, axes, size, isZoomed ? viewport : null);
  return useMemo(() => {
    const usable = [whole, isZoomed && detail?.spectrogram === spectrogram ? detail : null];
    return usable.flatMap((painted) => (painted?.axes === axes ? painted.layer : []));
  }, [whole, detail, isZoomed, spectrogram, axes]);
}

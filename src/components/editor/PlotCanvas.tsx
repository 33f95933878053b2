import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { Spectrogram } from '@/src/audio/dsp/spectrogram';
import { useWork } from '@/src/hooks/useApp';
import { useLayers } from '@/src/hooks/useLayers';
import { useLettering } from '@/src/hooks/useLettering';
import { usePlotGestures } from '@/src/hooks/usePlotGestures';
import { plotRect, type Axes, type Size } from '@/src/plot/axes';
import { drawPlot } from '@/src/plot/drawPlot';
import { labelRegions } from '@/src/plot/scene';
import type { Region } from '@/src/project/model';
import { usePalette } from '@/src/theme/useTheme';
import { Playhead } from './Playhead';

interface Props {
  size: Size;
  axes: Axes;
  spectrogram: Spectrogram | null;
  regions: Region[];
}

export function PlotCanvas({ size, axes, spectrogram, regions }: Props): ReactNode {
  const { page, secondary } = usePalette();
  const plot = useMemo(() => plotRect(size), [size]);
  const { gesture, surface, viewport, draft, restingViewport } = usePlotGestures(axes, plot);
  const layers = useLayers(spectrogram, axes, size, restingViewport);
  const lettering = useLettering();
  const selectedId = useWork((work) => work.selectedId);
  const labelled = useMemo(
    () => (lettering ? labelRegions(regions, selectedId, lettering) : []),
    [regions, selectedId, lettering],
  );
  const font = lettering?.font;

  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height));
    const moving = { viewport: viewport.get(), draft: draft.get() };
    const colors = { page, ruler: secondary };
    if (font)
      drawPlot(canvas, { ...moving, size, axes, layers, regions: labelled, caption: '', font, colors });
    const recorded = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recorded;
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        collapsable={false}
        accessible
        role="img"
        aria-label="Spectrogram. Drag to draw a region, or use Add region."
        aria-busy={layers.length === 0}
        style={StyleSheet.absoluteFill}
      >
        <Canvas style={size}>
          <Picture picture={picture} />
        </Canvas>
        <Playhead axes={axes} plot={plot} viewport={viewport} />
      </View>
    </GestureDetector>
  );
}

import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { WHOLE_VIEW } from '@/src/plot/axes';
import { drawPlot } from '@/src/plot/drawPlot';
import { EXPORT_COLORS, EXPORT_SCALE, EXPORT_SIZE, exportAxes } from '@/src/plot/exportView';
import { createLettering, labelRegions, toLayer } from '@/src/plot/scene';
import type { Device } from './types';

const JPEG_QUALITY = 88;

/** Draws off screen with the editor's own drawing code. */
export const drawPlotImage: Device['drawPlotImage'] = ({ raster, bounds, regions, caption }, font) => {
  const surface = Skia.Surface.Make(EXPORT_SIZE.width * EXPORT_SCALE, EXPORT_SIZE.height * EXPORT_SCALE);
  if (!surface) throw new Error('No memory for an image');
  const lettering = createLettering(font);
  const layer = toLayer(raster);
  const canvas = surface.getCanvas();
  canvas.scale(EXPORT_SCALE, EXPORT_SCALE);
  drawPlot(canvas, {
    size: EXPORT_SIZE,
    axes: exportAxes(bounds),
    viewport: WHOLE_VIEW,
    layers: [layer],
    regions: labelRegions(regions, null, lettering),
    draft: null,
    caption,
    font: lettering.font,
    colors: EXPORT_COLORS,
  });
  surface.flush();
  const image = surface.makeImageSnapshot();
  const encoded = {
    png: image.encodeToBytes(ImageFormat.PNG),
    jpeg: image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
  };
  [image, layer.image, surface].forEach((resource) => resource.dispose());
  return encoded;
};

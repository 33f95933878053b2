// Runs at install, so that the browser build serves Skia itself and never from a CDN.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';

const fromSkia = createRequire(
  createRequire(import.meta.url).resolve('@shopify/react-native-skia/package.json'),
);
mkdirSync('public', { recursive: true });
copyFileSync(fromSkia.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');

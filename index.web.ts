import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

// Skia's modules need CanvasKit as they load, and the router loads the screens when it first renders.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => renderRootComponent(App));

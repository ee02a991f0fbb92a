import type { CanvasKit } from 'canvaskit-wasm';
import { AppRegistry } from 'react-native';
import { createPreviewServices } from './createPreviewServices';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

declare const CanvasKitInit: () => Promise<CanvasKit>;

const startPreview = async (): Promise<void> => {
  const [canvasKit, services] = await Promise.all([
    CanvasKitInit(),
    createPreviewServices(),
  ]);
  // Skia reads this global when it is imported, so App is imported afterwards.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const { App } = await import('../../platform/mobile/src/App');

  AppRegistry.registerComponent('Withal', () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication('Withal', {
    rootTag: document.getElementById('root'),
  });
};

suppressClickAfterDrag();
void startPreview();

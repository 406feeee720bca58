import { CameraView as ExpoCameraView } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { onDemand } from '../navigation/screens';

/** Where the browser has no decoder, expo-camera would fetch one from a CDN. It gets our own copy instead. */
export const CameraView = onDemand(async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  return ExpoCameraView;
});

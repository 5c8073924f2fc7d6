import { Asset } from 'expo-asset';
import { Camera, CameraView } from 'expo-camera';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

import type { CameraAccess } from './prepare-camera';

/** A browser remembers a refusal by itself, so asking again shows no second question. */
export async function prepareCamera(): Promise<CameraAccess> {
  if (!(await CameraView.isAvailableAsync())) return 'unavailable';
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
  // Left alone, expo-camera's decoder would fetch this file from a CDN.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OWN_DECODER });
  return 'granted';
}

const OWN_DECODER = { locateFile: () => Asset.fromModule(decoder).uri };

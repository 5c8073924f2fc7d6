import { Camera } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

/** Readies the camera for scanning. Only with `ask` may the system show its question. */
export async function prepareCamera(ask: boolean): Promise<CameraAccess> {
  const { granted } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? 'granted' : 'denied';
}

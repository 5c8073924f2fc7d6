import type { DocumentPickerAsset } from 'expo-document-picker';

export const bytesOf = async ({ file }: DocumentPickerAsset): Promise<Uint8Array | null> =>
  file ? new Uint8Array(await file.arrayBuffer()) : null;

import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const bytesOf = async ({ uri }: DocumentPickerAsset): Promise<Uint8Array | null> =>
  new File(uri).bytes();

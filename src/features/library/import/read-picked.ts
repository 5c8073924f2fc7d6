import { readChartFile, type FileReading } from '@salterio/core/chart/read-file';
import { refuse } from '@salterio/core/chart/refusal';
import { MAX_ZIP_BYTES } from '@salterio/core/rules/chart';
import type { DocumentPickerAsset } from 'expo-document-picker';

import { bytesOf } from './picked-bytes';

export type PickedReading = FileReading | { file: string; ok: false; cause: 'unreadable' };

export async function readPicked(asset: DocumentPickerAsset): Promise<PickedReading[]> {
  const { name: file, size = 0 } = asset;
  // A video picked by mistake must not be loaded into memory to find that out.
  if (size > MAX_ZIP_BYTES) {
    return [{ file, ...refuse(/\.zip$/i.test(file) ? 'zipTooLarge' : 'tooLarge') }];
  }
  const bytes = await bytesOf(asset).catch(() => null);
  return bytes ? readChartFile(file, bytes) : [{ file, ok: false, cause: 'unreadable' }];
}

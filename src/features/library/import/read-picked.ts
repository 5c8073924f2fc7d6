import { type FileReading, readingSteps } from '@salterio/core/chart/read-file';
import { refuse } from '@salterio/core/chart/refusal';
import { MAX_ZIP_BYTES } from '@salterio/core/rules/chart';
import type { DocumentPickerAsset } from 'expo-document-picker';

import { takeBytes } from '@/features/media/kept-files';

export type PickedReading = FileReading | { file: string; ok: false; cause: 'unreadable' };
export type PickedStep = { reading: PickedReading; share: number };

export const onlyStep = (reading: PickedReading): PickedStep[] => [{ reading, share: 1 }];

export async function readPicked(asset: DocumentPickerAsset): Promise<Iterable<PickedStep>> {
  const { name: file, size = 0, uri } = asset;
  // A video picked by mistake must not be loaded into memory to find that out.
  if (size > MAX_ZIP_BYTES) {
    return onlyStep({ file, ...refuse(/\.zip$/i.test(file) ? 'zipTooLarge' : 'tooLarge') });
  }
  const bytes = await takeBytes(uri).catch(() => null);
  return bytes ? readingSteps(file, bytes) : onlyStep({ file, ok: false, cause: 'unreadable' });
}

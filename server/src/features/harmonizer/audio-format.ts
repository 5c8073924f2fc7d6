import { fileTypeFromFile } from 'file-type';

/** From file-type's names to those of audio-decode. */
const FORMATS = {
  m4a: 'm4a',
  mp4: 'm4a',
  '3gp': 'm4a',
  aac: 'aac',
  webm: 'webm',
  mp3: 'mp3',
  wav: 'wav',
  ogg: 'oga',
  opus: 'opus',
  flac: 'flac',
} as const;

export type AudioFormat = (typeof FORMATS)[keyof typeof FORMATS];

/** By a file's first bytes; null for one that the harmonizer does not read. */
export async function audioFormatOf(path: string): Promise<AudioFormat | null> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  return type && type.ext in FORMATS ? FORMATS[type.ext as keyof typeof FORMATS] : null;
}

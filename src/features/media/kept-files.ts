import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { LocalMedia } from './local-media';

// The system may empty the picker's cache while a draft still needs the file.
const keptFile = (name: string) => new File(Paths.document, 'uploads', name);

function formOf(file: File): FormData {
  const form = new FormData();
  // React Native streams a part that is given by its address.
  const part = { uri: file.uri, name: 'upload', type: 'application/octet-stream' };
  form.append('file', part as unknown as Blob);
  return form;
}

/** Copies a picked file to where it outlives the app, and returns its new address. */
export async function keepFile({ name, uri }: LocalMedia): Promise<string> {
  const kept = keptFile(name);
  kept.parentDirectory.create({ idempotent: true });
  await new File(uri).copy(kept);
  return kept.uri;
}

/** Found anew each time, because iOS moves the app's folder when the app is updated. */
export const previewUri = ({ name }: LocalMedia) => keptFile(name).uri;

export async function dropFile(name: string): Promise<void> {
  const kept = keptFile(name);
  if (kept.exists) kept.delete();
}

export async function keptForm(name: string): Promise<FormData | null> {
  const kept = keptFile(name);
  return kept.exists ? formOf(kept) : null;
}

/** Lends `send` a multipart form that holds these bytes. */
export async function withForm<Result>(
  bytes: Uint8Array<ArrayBuffer>,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, `upload-${randomUUID()}`);
  file.write(bytes);
  try {
    return await send(formOf(file));
  } finally {
    file.delete();
  }
}

/** Reads the copy that a picker made, and deletes it. */
export async function takeBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

import { createStore, del, get, set } from 'idb-keyval';

import type { LocalMedia } from './local-media';

const PREVIEW_SIDE = 900;

const kept = createStore('salterio-uploads', 'files');

function formOf(blob: Blob): FormData {
  const form = new FormData();
  form.append('file', blob, 'upload');
  return form;
}

/** A blob's address dies with the page, so a photo's preview is a small copy inside its address. */
async function previewOf(photo: Blob): Promise<string> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, PREVIEW_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.ceil(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.7);
}

export async function keepFile({ name, uri, kind }: LocalMedia): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  const preview = kind === 'image' ? await previewOf(blob) : uri;
  await set(name, blob, kept);
  return preview;
}

export const previewUri = ({ uri }: LocalMedia) => uri;

export const dropFile = (name: string) => del(name, kept);

export async function keptForm(name: string): Promise<FormData | null> {
  const blob = await get<Blob>(name, kept);
  return blob ? formOf(blob) : null;
}

export function withForm<Result>(
  bytes: Uint8Array<ArrayBuffer>,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  return send(formOf(new Blob([bytes])));
}

export async function takeBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}

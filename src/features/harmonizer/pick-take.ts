import { MAX_CLIP_BYTES, MAX_CLIP_TITLE_LENGTH } from '@salterio/core/rules/harmonizer';
import { getDocumentAsync } from 'expo-document-picker';

import { takeBytes } from '@/features/media/kept-files';
import { codeText } from '@/lib/i18n/error-text';
import { toast } from '@/lib/toast';

import { takeActions } from './store';

// Systems file a browser's recording under video, and some Ogg files under neither.
const AUDIO_TYPES = ['audio/*', 'video/webm', 'application/ogg'];

/** Puts a file of the user's choice in the store. */
export async function pickTake(): Promise<void> {
  const asset = (await getDocumentAsync({ type: AUDIO_TYPES, base64: false })).assets?.[0];
  if (!asset) return;
  if ((asset.size ?? 0) > MAX_CLIP_BYTES) return toast.show(codeText('clip-too-large'));

  const extension = /\.\w{2,4}$/.exec(asset.name)?.[0] ?? '';
  const stem = asset.name.slice(
    0,
    Math.min(MAX_CLIP_TITLE_LENGTH, asset.name.length - extension.length),
  );
  takeActions.hold({
    // The cut may have left half of an emoji, which no address can carry.
    title: stem.replace(/[\p{Cc}\p{Cs}]/gu, ''),
    files: [{ bytes: await takeBytes(asset.uri), extension }],
    levels: [],
  });
}

import {
  MAX_IMAGE_BYTES,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_SECONDS,
  VIDEO_GRACE_SECONDS,
} from '@salterio/core/rules/media';
import { randomUUID } from 'expo-crypto';
import * as Picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { codeText } from '@/lib/i18n/error-text';
import { toast } from '@/lib/toast';

import { dropFile, keepFile } from './kept-files';
import type { LocalMedia } from './local-media';

export type { LocalMedia };

type PickOptions = { videos?: boolean; square?: boolean; camera?: boolean };

// The picker reports a video's length in seconds on the web, and in milliseconds on a phone.
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

async function openPicker({ videos, square, camera }: PickOptions) {
  if (camera && !(await Picker.requestCameraPermissionsAsync()).granted) {
    toast.show(t('media.cameraDenied'), { label: t('media.settings'), onPress: openSettings });
    return undefined;
  }
  const launch = camera ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: videos ? ['images', 'videos'] : ['images'],
    allowsEditing: square ?? false,
    aspect: [1, 1],
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // These two turn HEIC, which the server cannot read, into JPEG.
    quality: 0.85,
    preferredAssetRepresentationMode:
      Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

/** The refusal that the server would give, found before any data is spent on it. */
function refusalOf({ type, fileSize = 0, duration }: Picker.ImagePickerAsset): string | null {
  if (type !== 'video') return fileSize > MAX_IMAGE_BYTES ? 'image-too-large' : null;
  const seconds = (duration ?? 0) / DURATION_UNITS_PER_SECOND;
  // A browser gives Infinity for a recording that does not state its length.
  if (seconds > MAX_VIDEO_SECONDS + VIDEO_GRACE_SECONDS && seconds < Infinity)
    return 'video-too-long';
  return fileSize > MAX_VIDEO_BYTES ? 'video-too-large' : null;
}

function refuse(code: string): null {
  toast.show(codeText(code));
  return null;
}

/** Null when the user backs out, or picks something unusable and has been told why. */
export async function pickMedia(options: PickOptions = {}): Promise<LocalMedia | null> {
  try {
    const asset = await openPicker(options);
    if (!asset) return null;
    const refusal = refusalOf(asset);
    if (refusal) return refuse(refusal);

    const kind = asset.type === 'video' ? 'video' : 'image';
    // iOS plays a local video only when its name ends as its format's does.
    const name = randomUUID() + (/\.\w{2,4}$/.exec(asset.uri)?.[0] ?? '');
    const picked = {
      name,
      kind,
      uri: asset.uri,
      width: asset.width,
      height: asset.height,
    } as const;
    return { ...picked, uri: await keepFile(picked) };
  } catch {
    return refuse('media-unsupported');
  }
}

/** Call it once the draft is sent or thrown away. */
export const discardLocalMedia = (local: LocalMedia) => dropFile(local.name);

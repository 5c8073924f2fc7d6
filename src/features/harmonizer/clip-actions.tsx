import type { HarmonyClip } from '@salterio/core/contracts/harmonizer';
import { mediaUrlOf } from '@salterio/core/contracts/media';
import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { downloadAudio } from '@/features/media/media-api';
import { shareFile } from '@/lib/share';
import { toast } from '@/lib/toast';

import { PART_LOOKS } from './part-look';
import { SaveSheet } from './save-sheet';
import { useClipTitle } from './use-clip-title';

// The file itself is shared, since its address opens for nobody but the owner.
const shareAudio = async ({ name, url }: { name: string; url: string }) =>
  shareFile(`${name}.mp3`, await downloadAudio(url), 'audio/mpeg');

/** Saving a finished clip, and sharing its mix or one part. */
export function ClipActions({ clip }: { clip: HarmonyClip }) {
  const { t } = useTranslation();
  const title = useClipTitle(clip);
  const [sheet, setSheet] = useState<'save' | 'share' | null>(null);
  const sharing = useMutation({ mutationFn: shareAudio, onError: toast.error });
  const { saved, resultUrl, arrangement } = clip;
  const close = () => setSheet(null);

  const partItems = arrangement?.parts.map(({ part, mediaId }) => {
    const label = t(`harmonizer.parts.${part}`);
    const file = { name: `${title} (${label})`, url: mediaUrlOf(mediaId) };
    return { label, icon: PART_LOOKS[part].icon, onPress: () => sharing.mutate(file) };
  });

  return (
    <XStack gap={8} flexWrap="wrap">
      <Button
        large
        kind={saved ? 'soft' : 'primary'}
        icon={saved ? 'pencil' : 'bookmark'}
        label={t(saved ? 'harmonizer.rename' : 'common.save')}
        style={HALF}
        onPress={() => setSheet('save')}
      />
      <Button
        large
        kind={saved ? 'primary' : 'soft'}
        icon="share-outline"
        label={t('common.share')}
        busy={sharing.isPending}
        style={HALF}
        onPress={() => setSheet('share')}
      />
      <SaveSheet clip={clip} open={sheet === 'save'} onClose={close} />
      <MenuSheet
        open={sheet === 'share'}
        onClose={close}
        title={t('harmonizer.shareTitle')}
        subtitle={title}
        items={[
          resultUrl !== null && {
            label: t('harmonizer.mix'),
            icon: 'people',
            onPress: () => sharing.mutate({ name: title, url: resultUrl }),
          },
          ...(partItems ?? []),
        ]}
      />
    </XStack>
  );
}

const HALF = { flexGrow: 1, paddingHorizontal: 10 };

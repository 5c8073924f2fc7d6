import type { HarmonyClip } from '@salterio/core/contracts/harmonizer';
import { MAX_CLIP_TITLE_LENGTH } from '@salterio/core/rules/harmonizer';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { errorText } from '@/lib/i18n/error-text';
import { toast } from '@/lib/toast';

import { saveClip } from './harmonizer-api';
import { useClipTitle } from './use-clip-title';

export function SaveSheet({ clip, ...sheet }: SheetControl & { clip: HarmonyClip }) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(clip.title);
  const saving = useMutation({
    mutationFn: () => saveClip(clip.id, title),
    onSuccess() {
      sheet.onClose();
      toast.show(t('harmonizer.saved'));
    },
  });

  return (
    <Sheet {...sheet} title={t(clip.saved ? 'harmonizer.rename' : 'harmonizer.saveTitle')}>
      <TextField
        label={t('harmonizer.name')}
        placeholder={useClipTitle(clip)}
        hint={clip.saved ? undefined : t('harmonizer.saveHint')}
        error={saving.error ? errorText(saving.error) : undefined}
        value={title}
        maxLength={MAX_CLIP_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={() => saving.mutate()}
      />
      <Button
        large
        label={t('common.save')}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </Sheet>
  );
}

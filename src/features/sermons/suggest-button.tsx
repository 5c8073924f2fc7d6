import {
  draftOutlineCall,
  type OutlineDraft,
  type OutlineText,
} from '@salterio/core/contracts/sermons';
import { DRAFT_TIMEOUT_MS } from '@salterio/core/rules/sermons';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Group, GroupRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useVersionId } from '@/features/bible/store';
import { callApi } from '@/lib/http';
import { errorText } from '@/lib/i18n/error-text';
import { useLanguage } from '@/lib/preferences';
import { toast } from '@/lib/toast';

/** The server gives up first, and says why. */
const PATIENCE_MS = DRAFT_TIMEOUT_MS + 10_000;

type Props = { outline: OutlineText; onAccept: (draft: OutlineDraft) => void };

/** Asks for a draft, and lets the preacher pick from it in a sheet. */
export function SuggestButton({ outline: { title, passage }, onAccept }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const version = useVersionId();
  const [open, setOpen] = useState(false);
  const [declined, setDeclined] = useState<number[]>([]);
  const {
    data: draft,
    error,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: () =>
      callApi(
        draftOutlineCall,
        { body: { title, passage, version, language } },
        { timeout: PATIENCE_MS },
      ),
  });
  const chosen = draft?.points.filter((_, index) => !declined.includes(index)) ?? [];

  function ask() {
    if (!passage.trim()) return toast.show(t('sermons.passageFirst'));
    Keyboard.dismiss();
    setDeclined([]);
    setOpen(true);
    mutate();
  }

  return (
    <>
      <Button kind="soft" icon="sparkles" label={t('sermons.suggest')} onPress={ask} />
      <Sheet
        tall
        open={open}
        onClose={() => setOpen(false)}
        title={t('sermons.draft')}
        subtitle={t(isPending ? 'sermons.drafting' : 'sermons.draftHint')}
        footer={
          draft && (
            <Button
              large
              label={t('sermons.accept', { count: chosen.length })}
              disabled={!chosen.length || !open}
              onPress={() => {
                setOpen(false);
                onAccept({ ...draft, points: chosen });
              }}
            />
          )
        }>
        {isPending && <Skeleton rows={4} />}
        {error && (
          <EmptyState
            icon="alert-circle-outline"
            title={t('sermons.noDraft')}
            hint={errorText(error)}
            action={{ label: t('common.retry'), onPress: ask }}
          />
        )}
        {draft && (
          <>
            <Notice
              tone={draft.sample ? 'paid' : 'accent'}
              icon={draft.sample ? 'flask' : 'sparkles'}
              text={t(draft.sample ? 'sermons.sample' : 'sermons.byModel')}
            />
            <Text variant="section">{draft.title}</Text>
            <Group>
              {draft.points.map((point, index) => {
                const taken = !declined.includes(index);
                return (
                  <GroupRow
                    key={index}
                    role="checkbox"
                    aria-checked={taken}
                    icon={taken ? 'checkmark-circle' : 'ellipse-outline'}
                    label={point}
                    trailing={null}
                    onPress={() =>
                      setDeclined(
                        taken ? [...declined, index] : declined.filter((at) => at !== index),
                      )
                    }
                  />
                );
              })}
            </Group>
            {draft.droppedReferences > 0 && (
              <Text variant="detail" tone="secondary">
                {t('sermons.dropped', { count: draft.droppedReferences })}
              </Text>
            )}
          </>
        )}
      </Sheet>
    </>
  );
}

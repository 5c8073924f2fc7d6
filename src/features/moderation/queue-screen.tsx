import {
  needsReason,
  queueViewSchema,
  type Action,
  type Case,
  type QueueView,
  type Reason,
  type Sanction,
} from '@salterio/core/contracts/moderation';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { PagedList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { membersOnly, type Member } from '@/features/people/members-only';
import { refresh } from '@/features/wall/cache';
import { useSheetAbout } from '@/hooks/use-sheet-about';
import { toast } from '@/lib/toast';

import { CaseCard } from './case-card';
import { sendDecision, useCases } from './moderation-api';
import { ReasonSheet } from './reason-sheet';

type Ruling = { item: Case; action: Action; reason?: Reason };

function Cases() {
  const { t } = useTranslation();
  const [view, setView] = useState<QueueView>('open');
  const pages = useCases(view);
  const { subject: asked, control, show } = useSheetAbout<{ item: Case; action: Sanction }>();
  const deciding = useMutation({
    mutationFn: ({ item, ...ruling }: Ruling) =>
      sendDecision({ ...ruling, targetType: item.targetType, targetId: item.id }),
    onSuccess: (_, { action }) => toast.show(t(`moderation.done.${action}`)),
  });

  function act(item: Case, action: Action) {
    if (needsReason(action)) show({ item, action });
    else deciding.mutate({ item, action }, { onError: toast.error });
  }

  return (
    <>
      <Segments
        label={t('moderation.queue.title')}
        options={queueViewSchema.options.map((value) => ({
          value,
          label: t(`moderation.views.${value}.name`),
        }))}
        value={view}
        onChange={setView}
      />
      <PagedList
        key={view}
        pages={pages}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t(`moderation.views.${view}.none`)}
            hint={t(`moderation.views.${view}.hint`)}
          />
        }
        renderItem={(item) => <CaseCard item={item} busy={deciding.isPending} onAct={act} />}
      />
      {asked && (
        <ReasonSheet
          {...control}
          danger
          title={asked.item.subject.displayName}
          explanation={t(`moderation.effects.${asked.action}`)}
          confirmLabel={t(`moderation.actions.${asked.action}`)}
          suggested={asked.item.reports[0]?.reason}
          onConfirm={(reason) => deciding.mutateAsync({ ...asked, reason })}
        />
      )}
    </>
  );
}

function Queue({ account }: Member) {
  const { t } = useTranslation();
  const allowed = account.role === 'moderator';
  return (
    <Screen
      title={t('moderation.queue.title')}
      scroll={false}
      actions={
        allowed && (
          <IconButton
            icon="refresh"
            label={t('moderation.queue.refresh')}
            onPress={() => refresh('moderation')}
          />
        )
      }>
      {allowed ? (
        <Cases />
      ) : (
        <EmptyState icon="lock-closed-outline" title={t('moderation.queue.closed')} />
      )}
    </Screen>
  );
}

export const QueueScreen = membersOnly(Queue);

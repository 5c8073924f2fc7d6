import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/lib/toast';

import { EntryRow, FaultRow } from './rows';
import { importActions, useImport } from './store';
import { ChurchToggle } from '../church-toggle';
import { requireLibrary } from '../collections';

const pickFiles = () => void importActions.pickFiles().catch(toast.error);

export function ImportScreen() {
  const { t } = useTranslation();
  const { entries, faults, progress } = useImport();
  const [churchId, setChurchId] = useState<string | null>(null);
  const count = entries.filter(({ chosen }) => chosen).length;
  const rows = [...faults, ...entries];

  const saving = useMutation({
    async mutationFn(saved: number) {
      const finished = !!(await requireLibrary()) && (await importActions.saveChosen(churchId));
      if (finished) toast.show(t('library.import.saved', { count: saved }));
      return finished;
    },
    onError: toast.error,
  });
  useLeaveGuard(count > 0, {
    title: t('library.import.discardTitle'),
    message: t('library.import.discardMessage'),
    confirmLabel: t('library.import.discard'),
  });
  useEffect(() => {
    if (saving.data) router.dismissTo('/my-songs');
  }, [saving.data]);
  useEffect(() => importActions.clear, []);

  return (
    <Screen
      title={t('library.import.title')}
      subtitle={entries.length > 0 ? t('library.songCount', { count: entries.length }) : undefined}
      scroll={false}
      actions={
        rows.length > 0 && (
          <IconButton
            icon="add"
            label={t('library.import.pickMore')}
            disabled={!!progress}
            onPress={pickFiles}
          />
        )
      }
      footer={
        entries.length > 0 && (
          <>
            <ChurchToggle churchId={churchId} onChange={setChurchId} />
            <Button
              large
              label={t('library.import.save', { count })}
              disabled={count === 0 || !!progress}
              busy={saving.isPending}
              onPress={() => saving.mutate(count)}
            />
          </>
        )
      }>
      {progress && (
        <>
          <Text tone="secondary">{t(`library.import.${progress.task}`)}</Text>
          <ProgressBar label={t(`library.import.${progress.task}`)} share={progress.share} />
        </>
      )}
      {faults.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={t('library.import.faults', { count: faults.length })}
        />
      )}
      {!progress && entries.length > 0 && (
        <Text tone="secondary">{t('library.import.reviewHint')}</Text>
      )}
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ('cause' in row ? 'fault' : 'entry')}
        renderItem={({ item }) =>
          'cause' in item ? <FaultRow fault={item} /> : <EntryRow entry={item} />
        }
        ListEmptyComponent={
          progress ? null : (
            <EmptyState
              icon="folder-open-outline"
              title={t('library.import.intro')}
              hint={t('library.import.introHint')}
              action={{ label: t('library.import.pick'), onPress: pickFiles }}
            />
          )
        }
      />
    </Screen>
  );
}

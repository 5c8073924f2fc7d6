import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { SongRow } from '@/features/songs/song-row';

import { importActions, type Entry, type Fault } from './store';
import { RowNote } from '../row-note';

export function EntryRow({ entry: { id, fields, problem, known, chosen } }: { entry: Entry }) {
  const { t } = useTranslation();
  return (
    <SongRow
      song={{ ...fields, id }}
      onPress={() => router.push({ pathname: '/song-editor', params: { entry: id } })}
      actions={
        <IconButton
          role="checkbox"
          aria-checked={chosen}
          kind="plain"
          size={48}
          tone={chosen ? 'accent' : 'tertiary'}
          icon={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          label={t('library.import.include', { title: fields.title })}
          disabled={!!problem}
          onPress={() => importActions.choose(id, !chosen)}
        />
      }>
      {problem && (
        <RowNote icon="alert-circle" tone="danger" text={t(`library.problems.${problem}`)} />
      )}
      {known && <RowNote icon="checkmark-done" tone="paid" text={t('library.import.known')} />}
    </SongRow>
  );
}

export function FaultRow({ fault: { file, cause } }: { fault: Fault }) {
  const { t } = useTranslation();
  return (
    <Row title={file} leading={<Cover hue="dusk" icon="alert" />}>
      <Text variant="detail" tone="danger">
        {t(cause === 'unreadable' ? 'library.import.unreadable' : `chart.refusal.${cause}`)}
      </Text>
    </Row>
  );
}

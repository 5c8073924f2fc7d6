import type { CastSession } from '@salterio/core/contracts/cast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, GroupRow, OnOffRow } from '@/components/ui/group';
import { ChoiceSheet } from '@/components/ui/menu-sheet';
import { useSetlists } from '@/features/setlists/collections';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { control } from './use-cast';
import { linkSetlist } from './use-cast-request';

export function SetlistLink({ session }: { session: CastSession }) {
  const { t } = useTranslation();
  const isOwner = useAccount()?.id === session.ownerId;
  const setlists = useSetlists();
  const [choosing, setChoosing] = useState(false);
  const { code, setlistId, following } = session;

  return (
    <>
      <Group title={t('cast.band')}>
        <GroupRow
          icon="list"
          label={t('cast.setlist')}
          hint={setlistId ? setlists.find(({ id }) => id === setlistId)?.name : t('cast.linkHint')}
          onPress={isOwner ? () => setChoosing(true) : undefined}
        />
        {setlistId && (
          <OnOffRow
            icon="radio-outline"
            label={t('cast.follow')}
            hint={t('cast.followHint')}
            on={following}
            onChange={(on) => control(session, { following: on })}
          />
        )}
      </Group>
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('cast.setlist')}
        options={[
          {
            value: '',
            label: t('cast.noSetlist'),
            hint: setlists.length ? undefined : t('cast.noSetlistsHint'),
          },
          ...setlists.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={setlistId ?? ''}
        onChange={(id) => linkSetlist(code, id || null).catch(toast.error)}
      />
    </>
  );
}

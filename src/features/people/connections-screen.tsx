import { connectionSchema } from '@salterio/core/contracts/people';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';

import { membersOnly, type Member } from './members-only';
import { useConnections, useProfile } from './people-api';
import { PersonRow } from './rows';

function Connections({ account }: Member) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const kind = connectionSchema.catch('followers').parse(params.kind);
  const pages = useConnections(params.id, kind);
  const name = useProfile(params.id).data?.displayName;
  const kinds = connectionSchema.options.filter(
    (each) => each !== 'mutual' || params.id !== account.id,
  );

  return (
    <Screen title={name ?? t('people.profile')} scroll={false}>
      <Segments
        label={t('people.find.people')}
        options={kinds.map((value) => ({ value, label: t(`people.connections.${value}`) }))}
        value={kind}
        onChange={(chosen) => router.setParams({ kind: chosen })}
      />
      <PagedList
        pages={pages}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('people.connections.none')}
            action={{ label: t('wall.findPeople'), onPress: () => router.push('/people') }}
          />
        }
        renderItem={(person) => <PersonRow person={person} />}
      />
    </Screen>
  );
}

export const ConnectionsScreen = membersOnly(Connections);

import { restrictionSchema, type Restriction } from '@salterio/core/contracts/people';
import type { Person } from '@salterio/core/contracts/person';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';

import { membersOnly } from './members-only';
import { useRestricted } from './people-api';
import { openProfile, PersonAvatar } from './person-avatar';
import { lift } from './restrictions';

function RestrictedPeople({ kind, people }: { kind: Restriction; people: Person[] }) {
  const { t } = useTranslation();
  const hasRoom = useTextWidth() >= 320;
  if (people.length === 0) return null;
  return (
    <YStack gap={2}>
      <SectionTitle title={t(`people.${kind}.list`)} />
      <Text variant="detail" tone="secondary">
        {t(`people.${kind}.hint`)}
      </Text>
      {people.map((person) => (
        <Row
          key={person.id}
          title={person.displayName}
          leading={hasRoom && <PersonAvatar person={person} size={40} />}
          actions={
            <Button
              kind="plain"
              label={t(`people.${kind}.lift`)}
              aria-label={`${t(`people.${kind}.lift`)}: ${person.displayName}`}
              compact
              onPress={() => lift(person, kind)}
            />
          }
          onPress={() => openProfile(person.id)}
        />
      ))}
    </YStack>
  );
}

function Restricted() {
  const { t } = useTranslation();
  const query = useRestricted();
  return (
    <Screen title={t('people.restricted.title')}>
      <QueryView query={query}>
        {(lists) =>
          lists.mute.length + lists.block.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('people.restricted.none')}
              hint={t('people.restricted.noneHint')}
            />
          ) : (
            restrictionSchema.options.map((kind) => (
              <RestrictedPeople key={kind} kind={kind} people={lists[kind]} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}

export const BlockedScreen = membersOnly(Restricted);

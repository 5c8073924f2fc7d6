import { MAX_PEOPLE_QUERY_LENGTH } from '@salterio/core/rules/people';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { EmptyState, QueryView } from '@/components/ui/states';
import { SearchField } from '@/components/ui/text-field';
import { useSettled } from '@/hooks/use-settled';

import { membersOnly } from './members-only';
import { usePeopleSearch } from './people-api';
import { ChurchRow, PersonRow } from './rows';

function FindPeople() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim());
  const search = usePeopleSearch(name);

  return (
    <Screen title={t('people.find.title')}>
      <SearchField
        autoFocus
        label={t('people.find.label')}
        maxLength={MAX_PEOPLE_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryView query={search}>
        {({ people, churches }) => (
          <>
            {people.length > 0 && (
              <YStack>
                <SectionTitle title={t(name ? 'people.find.people' : 'people.find.suggested')} />
                {people.map((person) => (
                  <PersonRow key={person.id} person={person} />
                ))}
              </YStack>
            )}
            {churches.length > 0 && (
              <YStack>
                <SectionTitle title={t('people.find.churches')} />
                {churches.map((church) => (
                  <ChurchRow key={church.id} church={church} />
                ))}
              </YStack>
            )}
            {people.length + churches.length === 0 && (
              <EmptyState
                icon="search"
                title={t(name ? 'people.find.none' : 'people.find.start')}
                hint={t(name ? 'people.find.noneHint' : 'people.find.startHint')}
                action={{
                  label: t('invites.title'),
                  icon: 'gift',
                  onPress: () => router.push('/invites'),
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export const FindPeopleScreen = membersOnly(FindPeople);

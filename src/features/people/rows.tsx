import { profileInstrumentSchema } from '@salterio/core/contracts/accounts';
import type { ListedChurch, ListedPerson } from '@salterio/core/contracts/people';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Cover, hueOf } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { useAccount } from '@/lib/session';

import { FollowButton } from './follow-button';
import { openProfile, PersonAvatar } from './person-avatar';

const namedInstrument = profileInstrumentSchema.exclude(['other', 'none']);

export const openChurch = (id: string) => router.push({ pathname: '/church/[id]', params: { id } });

export function useInstrumentName(stored: string): string | undefined {
  const { t } = useTranslation();
  const instrument = namedInstrument.safeParse(stored).data;
  return instrument && t(`accounts.instruments.${instrument}`);
}

export function PersonRow({ person }: { person: ListedPerson }) {
  const { id, displayName, church, followed } = person;
  const instrument = useInstrumentName(person.instrument);
  const own = useAccount()?.id === id;
  return (
    <Row
      title={displayName}
      subtitle={[instrument, church?.name].filter(Boolean).join(' · ')}
      leading={<PersonAvatar person={person} size={48} />}
      actions={
        !own && (
          <View paddingRight={8}>
            <FollowButton key={id} what="person" id={id} name={displayName} followed={followed} />
          </View>
        )
      }
      onPress={() => openProfile(id)}
    />
  );
}

/** A member has their church's posts already, so there is nothing for them to follow. */
export function ChurchFollow({ church: { id, name, followed } }: { church: ListedChurch }) {
  const { t } = useTranslation();
  if (useAccount()?.churchId === id) return <Tag icon="home" label={t('people.church.yours')} />;
  return <FollowButton what="church" id={id} name={name} followed={followed} />;
}

export function ChurchRow({ church }: { church: ListedChurch }) {
  return (
    <Row
      title={church.name}
      subtitle={church.city}
      leading={<Cover hue={hueOf(church.name)} icon="home" />}
      actions={
        <View paddingRight={8}>
          <ChurchFollow church={church} />
        </View>
      }
      onPress={() => openChurch(church.id)}
    />
  );
}

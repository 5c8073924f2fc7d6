import type { Outcome } from '@salterio/core/contracts/moderation';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { FORM_WIDTH } from '@/constants/metrics';
import { Awaited, stillThere } from '@/features/people/awaited';
import { membersOnly, type Member } from '@/features/people/members-only';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { openPost } from '@/features/wall/post-card';

import { useOutcome } from './moderation-api';

function Verdict({ outcome, own }: { outcome: Outcome; own: boolean }) {
  const { t } = useTranslation();
  const { action, reason, targetType, subject, text, postId } = outcome;
  const because = reason && t('moderation.because', { reason: t(`moderation.reasons.${reason}`) });
  const thanks = t(
    action === 'dismiss' ? 'moderation.outcome.dismissed' : 'moderation.outcome.thanks',
  );
  return (
    <>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t(own ? `moderation.outcome.own.${action}` : `moderation.done.${action}`)}
        hint={own ? (because ?? undefined) : thanks}
      />
      <Card paddingVertical={6} gap={0}>
        <Row
          title={subject.displayName}
          subtitle={t(`moderation.targets.${targetType}`)}
          leading={<PersonAvatar person={subject} size={42} />}
          onPress={() => openProfile(subject.id)}
        />
        {text ? (
          <Text variant="reading" paddingBottom={8}>
            {text}
          </Text>
        ) : null}
      </Card>
      {postId && (
        <Button
          kind="soft"
          label={t('moderation.outcome.openPost')}
          onPress={() => openPost(postId)}
        />
      )}
    </>
  );
}

function Decision({ account }: Member) {
  const { t } = useTranslation();
  const query = useOutcome(useLocalSearchParams<{ id: string }>().id);
  const outcome = stillThere(query);
  return (
    <Screen title={t('moderation.outcome.title')} maxWidth={FORM_WIDTH}>
      {outcome ? (
        <Verdict outcome={outcome} own={outcome.subject.id === account.id} />
      ) : (
        <Awaited query={query} gone={t('moderation.outcome.gone')} />
      )}
    </Screen>
  );
}

export const OutcomeScreen = membersOnly(Decision);

import { roomCodeSchema, type RoomView, type Standing } from '@salterio/core/contracts/trivia';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { GAME_WIDTH } from '@/features/games/layout';
import { PODIUM_PLACES } from '@/features/games/podium';
import { noAnswer } from '@/lib/api-error';
import { useIsOffline } from '@/lib/connection';
import { codeText, errorText } from '@/lib/i18n/error-text';
import { goBack } from '@/lib/navigation';
import { useAccount, useHasSession } from '@/lib/session';
import { useSocketConnected } from '@/lib/socket';

import { DifficultyPicker } from './difficulty-picker';
import { Lobby } from './lobby';
import { MatchScreen } from './match-screen';
import { MatchStage } from './match-stage';
import { OwnResult } from './own-result';
import { choiceIn, createSeat, isRefusal } from './seat';
import { FinalStandings, Leaders } from './standings';
import { useDifficulty } from './store';

type FooterProps = { room: RoomView; me: Standing; seat: ReturnType<typeof createSeat> };

function RoomFooter({ room: { phase, hostId, standings, answered }, me, seat }: FooterProps) {
  const { t } = useTranslation();
  const difficulty = useDifficulty();
  if (!useSocketConnected())
    return <Notice tone="paid" icon="cloud-offline" text={t('trivia.reconnecting')} />;
  if (phase === 'countdown' || phase === 'reveal') return null;
  if (phase === 'question') {
    const players = Math.max(answered, standings.filter(({ present }) => present).length);
    return (
      <Text variant="link" tone="secondary" textAlign="center">
        {t('trivia.answered', { answered, players })}
      </Text>
    );
  }
  if (hostId !== me.userId) {
    const name = standings.find(({ userId }) => userId === hostId)?.displayName;
    return <Notice icon="hourglass" text={t('trivia.waitingFor', { name })} />;
  }
  return (
    <>
      <DifficultyPicker />
      <Button
        large
        icon="play"
        label={t(phase === 'lobby' ? 'trivia.start' : 'trivia.rematch')}
        onPress={() => seat.start(difficulty)}
      />
    </>
  );
}

function ClosedDoor({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('trivia.cannotJoin')}
      hint={reason}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}

function Room({ code, userId }: { code: string; userId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [seat] = useState(() => createSeat(code));
  const state = useStore(seat.store);
  useEffect(() => seat.take(), [seat]);

  const { room } = state;
  const me = room?.standings.find((row) => row.userId === userId);
  const title = t('trivia.room', { code });
  if (!room || !me || isRefusal(state.error)) {
    const error = state.error ?? (isOffline ? noAnswer() : null);
    const waiting = error ? <ErrorState error={error} onRetry={seat.join} /> : <Skeleton />;
    return (
      <Screen title={title} maxWidth={GAME_WIDTH}>
        {isRefusal(error) ? <ClosedDoor reason={errorText(error)} /> : waiting}
      </Screen>
    );
  }

  const { phase, standings } = room;
  return (
    <MatchScreen
      view={room}
      me={me}
      title={title}
      leaving={t('trivia.leaveRoom', { code })}
      celebrates={me.rank <= PODIUM_PLACES}
      footer={<RoomFooter room={room} me={me} seat={seat} />}>
      {phase === 'lobby' && <Lobby room={room} />}
      {room.remainingMs !== null && (
        <MatchStage
          view={room}
          me={me}
          choice={choiceIn(state)}
          onChoose={(choice) => seat.answer(room, choice)}
        />
      )}
      {phase === 'reveal' && <Leaders standings={standings} me={me} />}
      {phase === 'finished' && (
        <>
          <FinalStandings standings={standings} me={me} />
          <OwnResult difficulty={room.difficulty} me={me} />
        </>
      )}
    </MatchScreen>
  );
}

export function RoomScreen() {
  const { t } = useTranslation();
  const code = roomCodeSchema.safeParse(useLocalSearchParams().code).data;
  const account = useAccount();
  const hasSession = useHasSession();
  if (code && account && hasSession) return <Room key={code} code={code} userId={account.id} />;
  return (
    <Screen title={t('games.names.trivia')} maxWidth={GAME_WIDTH}>
      {code ? (
        <SignInPrompt
          icon="people-outline"
          title={t('trivia.signIn')}
          message={t('trivia.signInHint')}
        />
      ) : (
        <ClosedDoor reason={codeText('room-not-found')} />
      )}
    </Screen>
  );
}

import { triviaResult } from '@salterio/core/trivia/score';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RADIUS } from '@/constants/metrics';
import { BANNER, Poster } from '@/features/games/poster';

import { DifficultyPicker } from './difficulty-picker';
import { MatchScreen } from './match-screen';
import { MatchStage } from './match-stage';
import { OwnResult } from './own-result';
import { useDifficulty } from './store';
import { useSoloMatch } from './use-solo-match';

function SoloGame({ onPlayAgain }: { onPlayAgain: () => void }) {
  const { t } = useTranslation();
  const [difficulty] = useState(useDifficulty());
  const { view, choice, answer, next } = useSoloMatch(difficulty);
  const [me] = view.standings;
  const isFinished = view.phase === 'finished';
  const footer = isFinished ? (
    <>
      <DifficultyPicker />
      <Button large icon="refresh" label={t('games.playAgain')} onPress={onPlayAgain} />
    </>
  ) : (
    view.solution && <Button large icon="arrow-forward" label={t('trivia.next')} onPress={next} />
  );

  return (
    <MatchScreen
      view={view}
      me={me}
      title={t('games.names.trivia')}
      leaving={t('trivia.leaveAlone')}
      celebrates={triviaResult(difficulty, me).stars > 0}
      footer={footer}>
      {isFinished ? (
        <>
          <Poster game="trivia" style={{ ...BANNER, borderRadius: RADIUS.card }} />
          <OwnResult difficulty={difficulty} me={me} />
        </>
      ) : (
        <MatchStage view={view} me={me} choice={choice} onChoose={answer} />
      )}
    </MatchScreen>
  );
}

export function SoloScreen() {
  const [game, setGame] = useState(0);
  return <SoloGame key={game} onPlayAgain={() => setGame(game + 1)} />;
}

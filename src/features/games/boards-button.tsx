import type { GameName } from '@salterio/core/contracts/games';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';

export function BoardsButton({ game }: { game: GameName }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trophy-outline"
      label={t('games.boards.title')}
      onPress={() => router.push({ pathname: '/games/boards', params: { game } })}
    />
  );
}

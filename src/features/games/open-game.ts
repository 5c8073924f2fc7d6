import type { GameName } from '@salterio/core/contracts/games';
import { router } from 'expo-router';

const ROUTES = {
  sanctuary: '/games/sanctuary',
  psalmist: '/games/singing',
  trivia: '/games/trivia',
} as const;

export const openGame = (game: GameName) => router.navigate(ROUTES[game]);

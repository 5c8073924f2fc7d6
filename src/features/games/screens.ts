// One lazy chunk for every game: in a browser, whoever has opened Games can play on offline.
export { SanctuaryMapScreen } from '@/features/sanctuary/map-screen';
export { SanctuaryPlayScreen } from '@/features/sanctuary/play-screen';
export { SingingLevelsScreen } from '@/features/singing/levels-screen';
export { SingingScreen } from '@/features/singing/singing-screen';
export { RoomScreen } from '@/features/trivia/room-screen';
export { RoomScanScreen } from '@/features/trivia/scan-screen';
export { SoloScreen } from '@/features/trivia/solo-screen';
export { TriviaScreen } from '@/features/trivia/trivia-screen';
export { BoardsScreen } from './boards-screen';
export { GamesScreen } from './games-screen';

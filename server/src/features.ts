import type { Feature } from './context';
import { accountsFeature } from './features/accounts/feature';
import { bibleFeature } from './features/bible/feature';
import { castFeature } from './features/cast/feature';
import { churchesFeature } from './features/churches/feature';
import { gamesFeature } from './features/games/feature';
import { harmonizerFeature } from './features/harmonizer/feature';
import { invitesFeature } from './features/invites/feature';
import { libraryFeature } from './features/library/feature';
import { mediaFeature } from './features/media/feature';
import { moderationFeature } from './features/moderation/feature';
import { notificationsFeature } from './features/notifications/feature';
import { peopleFeature } from './features/people/feature';
import { plansFeature } from './features/plans/feature';
import { sermonsFeature } from './features/sermons/feature';
import { setlistsFeature } from './features/setlists/feature';
import { songsFeature } from './features/songs/feature';
import { stageFeature } from './features/stage/feature';
import { storiesFeature } from './features/stories/feature';
import { syncFeature } from './features/sync/feature';
import { triviaFeature } from './features/trivia/feature';
import { wallFeature } from './features/wall/feature';
import { siteFeature } from './http/site';

export const FEATURES: readonly Feature[] = [
  siteFeature,
  accountsFeature,
  bibleFeature,
  castFeature,
  churchesFeature,
  gamesFeature,
  harmonizerFeature,
  invitesFeature,
  libraryFeature,
  mediaFeature,
  moderationFeature,
  notificationsFeature,
  peopleFeature,
  plansFeature,
  sermonsFeature,
  setlistsFeature,
  songsFeature,
  stageFeature,
  storiesFeature,
  syncFeature,
  triviaFeature,
  wallFeature,
];

import { accounts } from './pt/accounts';
import { appearance } from './pt/appearance';
import { bible } from './pt/bible';
import { cast } from './pt/cast';
import { chart } from './pt/chart';
import { churches } from './pt/churches';
import { common } from './pt/common';
import { eq } from './pt/eq';
import { follow } from './pt/follow';
import { games } from './pt/games';
import { harmonizer } from './pt/harmonizer';
import { invites } from './pt/invites';
import { library } from './pt/library';
import { media } from './pt/media';
import { melody } from './pt/melody';
import { metronome } from './pt/metronome';
import { microphone } from './pt/microphone';
import { moderation } from './pt/moderation';
import { more } from './pt/more';
import { notifications } from './pt/notifications';
import { people } from './pt/people';
import { plans } from './pt/plans';
import { sanctuary } from './pt/sanctuary';
import { sermons } from './pt/sermons';
import { setlists } from './pt/setlists';
import { singing } from './pt/singing';
import { songView } from './pt/song-view';
import { songs } from './pt/songs';
import { stage } from './pt/stage';
import { stories } from './pt/stories';
import { sync } from './pt/sync';
import { tools } from './pt/tools';
import { trivia } from './pt/trivia';
import { tuner } from './pt/tuner';
import { wall } from './pt/wall';

export const pt = {
  accounts,
  appearance,
  bible,
  cast,
  chart,
  churches,
  common,
  eq,
  follow,
  games,
  harmonizer,
  invites,
  library,
  media,
  melody,
  metronome,
  microphone,
  moderation,
  more,
  notifications,
  people,
  plans,
  sanctuary,
  sermons,
  setlists,
  singing,
  songs,
  songView,
  stage,
  stories,
  sync,
  tools,
  trivia,
  tuner,
  wall,
};

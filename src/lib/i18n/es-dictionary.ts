import { accounts } from './es/accounts';
import { appearance } from './es/appearance';
import { bible } from './es/bible';
import { cast } from './es/cast';
import { chart } from './es/chart';
import { churches } from './es/churches';
import { common } from './es/common';
import { eq } from './es/eq';
import { follow } from './es/follow';
import { games } from './es/games';
import { harmonizer } from './es/harmonizer';
import { invites } from './es/invites';
import { library } from './es/library';
import { media } from './es/media';
import { melody } from './es/melody';
import { metronome } from './es/metronome';
import { microphone } from './es/microphone';
import { moderation } from './es/moderation';
import { more } from './es/more';
import { notifications } from './es/notifications';
import { people } from './es/people';
import { plans } from './es/plans';
import { sanctuary } from './es/sanctuary';
import { sermons } from './es/sermons';
import { setlists } from './es/setlists';
import { singing } from './es/singing';
import { songView } from './es/song-view';
import { songs } from './es/songs';
import { stage } from './es/stage';
import { stories } from './es/stories';
import { sync } from './es/sync';
import { tools } from './es/tools';
import { trivia } from './es/trivia';
import { tuner } from './es/tuner';
import { wall } from './es/wall';

export const es = {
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

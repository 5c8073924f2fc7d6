// Stand-ins for expo-audio and the recorder, which behave as their Swift sources do.
import { Emitter } from './emitter';

/** Those that have not been released, oldest first. */
export const players: Player[] = [];
export const phone = { inCall: false };

class Player extends Emitter {
  paused = true;
  loop = false;
  currentTime = 0;
  duration = 10;

  constructor(uri: string) {
    super();
    // An iPhone never loads Ogg.
    this.isLoaded = !uri.endsWith('.ogg');
    players.push(this);
  }

  /** A status is taken at once and delivered later. */
  report(changes = {}) {
    const { paused, loop, currentTime, duration } = this;
    const status = { playing: !paused, loop, currentTime, duration, ...changes };
    void Promise.resolve().then(() => this.events.emit('playbackStatusUpdate', status));
  }

  setPaused(paused: boolean) {
    if (this.paused === paused) return;
    this.paused = paused;
    this.report();
  }

  play() {
    if (phone.inCall) throw new Error('The session cannot be activated');
    this.setPaused(false);
  }

  pause = () => this.setPaused(true);
  seekTo = (seconds) => Promise.resolve().then(() => void (this.currentTime = seconds));
  remove() {}
  release = () => players.splice(players.indexOf(this), 1);

  reachEnd() {
    this.currentTime = this.duration;
    this.pause();
    this.report({ didJustFinish: true });
  }
}

/** What a call, unplugged headphones and a closed session all do. */
export const pauseAll = () => players.forEach((player) => player.pause());

export const expoAudio = {
  createAudioPlayer: (uri) => new Player(uri),
  setAudioModeAsync: jest.fn(async () => {}),
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
};

export const recorder = Object.assign(new Emitter(), {
  startRecording: jest.fn(async () => ({ sampleRate: 44100 })),
  stopRecording: jest.fn(async () => ({})),
});

/** Lets every status that is on its way arrive. */
export const statuses = () => new Promise((resolve) => setTimeout(resolve));

import { linesPerFile, type Probe } from './lines';
import { decodeAudio } from '../audio/audio-file';
import { readPitch } from '../audio/read-pitch';

export const probe: Probe = (files) =>
  linesPerFile(files, async (bytes) => {
    const readings = readPitch(await decodeAudio(bytes)).map(({ seconds, hertz }) => [
      Number(seconds.toFixed(3)),
      hertz === null ? null : Number(hertz.toFixed(4)),
    ]);
    return [{ readings }];
  });

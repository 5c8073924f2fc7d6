import { KB, MB } from '../bytes';
import {
  MAX_CHART_BYTES,
  MAX_SONGS_PER_FILE,
  MAX_ZIP_BYTES,
  MAX_ZIP_ENTRIES,
  MAX_ZIP_UNPACKED_BYTES,
} from '../rules/chart';

const MESSAGES = {
  empty: 'It holds no song',
  tooLarge: `It is larger than a chart may be (${MAX_CHART_BYTES / KB} KB)`,
  tooManySongs: `It holds more than ${MAX_SONGS_PER_FILE} songs; split it`,
  binary: 'It is a binary file, not text; save the chart as plain text or ChordPro',
  badXml: 'Its XML is damaged',
  unknownFormat: 'It is not plain text, ChordPro, OnSong, OpenSong or OpenLyrics',
  badZip: 'The zip is damaged or encrypted',
  nestedZip: 'It is a zip inside a zip; unpack it first',
  zipTooLarge: `The zip is larger than ${MAX_ZIP_BYTES / MB} MB, or ${MAX_ZIP_UNPACKED_BYTES / MB} MB unpacked`,
  zipTooManyFiles: `The zip holds more than ${MAX_ZIP_ENTRIES} files`,
};

export type RefusalCause = keyof typeof MESSAGES;

/** The app translates `cause`; `message` is for logs and the command line. */
export type ChartRefusal = { ok: false; cause: RefusalCause; message: string };

export const refuse = (cause: RefusalCause): ChartRefusal => ({
  ok: false,
  cause,
  message: MESSAGES[cause],
});

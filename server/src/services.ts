import type { Config } from './config';
import { createSmtpMailer, type Mailer } from './features/accounts/mailer';
import { createBibleSource, type BibleSource } from './features/bible/source';
import { createCastRelay, type CastRelay } from './features/cast/relay';
import { createHarmonizer, type Harmonizer } from './features/harmonizer/harmonizer';
import { createMediaStore, type MediaStore } from './features/media/store';
import { createOutlineDrafter, type OutlineDrafter } from './features/sermons/drafter';

export type Clock = { now: () => Date };

/** What an entry point hands to the server, and may replace with a stand-in. */
export type Services = {
  clock: Clock;
  mailer: Mailer;
  media: MediaStore;
  harmonizer: Harmonizer;
  bible: BibleSource;
  drafter: OutlineDrafter;
  cast: CastRelay;
};

export function realServices(config: Config): Services {
  return {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    media: createMediaStore(config),
    harmonizer: createHarmonizer(),
    bible: createBibleSource(),
    drafter: createOutlineDrafter(config),
    cast: createCastRelay(),
  };
}

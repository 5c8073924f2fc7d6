import {
  formatPassage,
  formatVerse,
  readPassage,
  versesWithWords,
} from '@salterio/core/bible/passage';
import { loadReferenceReader } from '@salterio/core/bible/references';
import { draftOutlineCall } from '@salterio/core/contracts/sermons';
import { DEFAULT_BIBLE_VERSION, MAX_PASSAGE_VERSES } from '@salterio/core/rules/bible';
import { DRAFT_RATE } from '@salterio/core/rules/sermons';

import { checkedDraft } from './checked-draft';
import { malformedDraft } from './drafter';
import { syncedOutlines } from './synced';
import type { Feature } from '../../context';
import { Refusal } from '../../refusal';
import { createLimiter } from '../limits/limiter';

const noSuchPassage = () => new Refusal(422, 'no-such-passage', 'That passage has no text');

/** The model did no work, so the try costs the preacher none of their drafts. */
const isOutage = (error: unknown) =>
  error instanceof Refusal && ['model-missing', 'model-unreachable'].includes(error.code);

export const sermonsFeature: Feature = {
  synced: [syncedOutlines],
  routes({ handle }, context) {
    const { bible, db, drafter, log } = context;
    const limiter = createLimiter(context, 'outline', DRAFT_RATE);

    handle(draftOutlineCall, async ({ body, user }) => {
      const { title = '', language = user.language } = body;
      const reader = await loadReferenceReader();
      const reading = reader.read(body.passage, language);
      if (reading.kind !== 'passage') throw noSuchPassage();

      const version = await bible.open(db, body.version ?? DEFAULT_BIBLE_VERSION);
      const passage = await readPassage(reading.ranges, version.chapter, MAX_PASSAGE_VERSES);
      if (passage.cut) {
        throw new Refusal(422, 'passage-too-long', `Choose at most ${MAX_PASSAGE_VERSES} verses`);
      }
      const verses = versesWithWords(passage.verses).map((verse) => ({
        reference: formatVerse(verse, language),
        text: verse.text,
      }));
      if (!verses.length) throw noSuchPassage();

      await limiter.take(user.id);
      const reference = formatPassage(reading.ranges, language);
      const reply = await drafter
        .draft({ language, title, reference, verses })
        .catch(async (error: unknown) => {
          log.warn({ err: error }, 'The model gave no outline');
          if (isOutage(error)) await limiter.refund(user.id);
          throw error;
        });
      const draft = checkedDraft(reply, reader, language);
      if (!draft.points.length) throw malformedDraft();
      return { ...draft, sample: drafter.sample };
    });
  },
};

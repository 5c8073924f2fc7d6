import { quoteVerses, versesWithWords } from '@salterio/core/bible/passage';
import { passageDeck, sermonDeck } from '@salterio/core/cast/decks';
import type { Deck } from '@salterio/core/contracts/cast';
import type { OutlineText } from '@salterio/core/contracts/sermons';
import { outlineAsText } from '@salterio/core/sermons/outline';

import type { Passage } from '@/features/bible/use-passage';
import { preferenceActions } from '@/lib/preferences';
import { shareText } from '@/lib/share';

const quoting = ({ verses, version }: Passage) =>
  [versesWithWords(verses), version.label, preferenceActions.language()] as const;

/** Without its passage's text, as when offline, an outline goes with the reference alone. */
export const shareOutline = (outline: OutlineText, passage?: Passage) =>
  shareText(outlineAsText(outline, passage && quoteVerses(...quoting(passage))));

export const outlineDeck = (outline: OutlineText, passage?: Passage): Deck =>
  passage
    ? sermonDeck(
        { ...outline, passage: passage.reference },
        passageDeck(...quoting(passage)).slides,
      )
    : sermonDeck(outline);

import { readDraft, type TypedDraft } from '@salterio/core/library/song-draft';
import { MAX_CHART_BYTES } from '@salterio/core/rules/chart';

import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

import type { Editing } from './source';

type Unsaved = Omit<Editing, 'draft'> & { draft: TypedDraft };

const useStore = rememberedStore<{ drafts: Record<string, Unsaved | undefined> }>('song-drafts', {
  drafts: {},
});

const put = (slot: string, unsaved?: Unsaved) =>
  void useStore.setState(({ drafts }) => ({ drafts: { ...drafts, [slot]: unsaved } }));

/** What was being typed, for when the phone closes the app before it is saved. */
export const unsavedActions = {
  read(slot: string): Editing | undefined {
    const unsaved = useStore.getState().drafts[slot];
    return unsaved && { ...unsaved, draft: readDraft(unsaved.draft) };
  },
  keep(slot: string, { draft: { reading, ...draft }, ...rest }: Editing) {
    if (draft.text.length <= MAX_CHART_BYTES) put(slot, { ...rest, draft });
  },
  forget: (slot: string) => put(slot),
  countDrafts: () => Object.values(useStore.getState().drafts).filter(Boolean).length,
};

sessionActions.onAccountChange((_, before) => before && useStore.setState({ drafts: {} }));

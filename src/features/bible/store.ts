import type { ChapterPlace, VersePlace } from '@salterio/core/bible/passage';
import type { BibleVersion } from '@salterio/core/contracts/bible';
import { DEFAULT_BIBLE_VERSION } from '@salterio/core/rules/bible';

import { useLanguage } from '@/lib/preferences';
import { rememberedStore } from '@/lib/storage/remembered';

type State = {
  /** As the server last listed them, with any downloaded one that it has since removed. */
  versions: BibleVersion[];
  chosenId: string | null;
  /** The revision on this device, by version. */
  downloaded: Partial<Record<string, string>>;
  lastPlace: (ChapterPlace & VersePlace) | null;
  fontSize: number;
};

const useStore = rememberedStore<State>('bible', {
  versions: [],
  chosenId: null,
  downloaded: {},
  lastPlace: null,
  fontSize: 18,
});

export const useKnownVersions = () => useStore((state) => state.versions);
export const useDownloadedRevision = (id: string) => useStore((state) => state.downloaded[id]);
export const useLastPlace = () => useStore((state) => state.lastPlace);
export const useReaderFontSize = () => useStore((state) => state.fontSize);

/** The version that the user chose, or else the first in their language. */
export function useVersionId(): string {
  const language = useLanguage();
  return useStore(({ versions, chosenId }) => {
    const version =
      versions.find(({ id }) => id === chosenId) ??
      versions.find((each) => each.language.split('-')[0] === language);
    return version?.id ?? DEFAULT_BIBLE_VERSION;
  });
}

export function useVersionLabel(): string | undefined {
  const versionId = useVersionId();
  return useStore(({ versions }) => versions.find(({ id }) => id === versionId)?.label);
}

export const bibleActions = {
  version: (id: string) => useStore.getState().versions.find((version) => version.id === id),
  downloadedRevision: (id: string) => useStore.getState().downloaded[id],
  choose: (chosenId: string) => void useStore.setState({ chosenId }),
  rememberPlace: (lastPlace: State['lastPlace']) => void useStore.setState({ lastPlace }),
  resize: (fontSize: number) => void useStore.setState({ fontSize }),

  listVersions(listed: BibleVersion[]) {
    const { versions, downloaded } = useStore.getState();
    const kept = versions.filter(({ id }) => downloaded[id] && !listed.some((it) => it.id === id));
    useStore.setState({ versions: [...listed, ...kept] });
  },

  async markDownloaded(id: string, revision: string | undefined) {
    await useStore.setState(({ downloaded }) => ({
      downloaded: { ...downloaded, [id]: revision },
    }));
  },
};

import type { MediaKind } from '@salterio/core/contracts/media';

import type { MediaRow } from './tables';
import type { Context } from '../../context';
import type { Caller } from '../accounts/sessions';

/** A kind of content that carries files, such as a post. Its feature lists it in `mediaHolders`. */
export type MediaHolder = {
  name: string;
  kinds: readonly MediaKind[];
  /** Asked at every request for a file, so that hiding the content hides the file at once. */
  shows: (file: MediaRow, viewer: Caller, context: Context) => Promise<boolean>;
};

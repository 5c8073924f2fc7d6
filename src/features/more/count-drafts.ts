import { takeActions } from '@/features/harmonizer/store';
import { unsavedActions } from '@/features/library/editor/unsaved-store';
import { storyActions } from '@/features/stories/store';
import { commentActions } from '@/features/wall/comment-store';
import { draftActions } from '@/features/wall/draft-store';

/** The unfinished songs, posts, comments, stories and recordings that signing out would delete. */
export async function countDrafts(): Promise<number> {
  await takeActions.restore();
  const keepers = [unsavedActions, draftActions, commentActions, storyActions, takeActions];
  return keepers.reduce((sum, keeper) => sum + keeper.countDrafts(), 0);
}

// Other modules run when first used. These listen from the start, whichever screens are opened:
// most must forget an account's drafts when it signs out, and setlists keep their songs downloaded.
import '@/features/harmonizer/store';
import '@/features/library/editor/unsaved-store';
import '@/features/setlists/collections';
import '@/features/songs/recently-opened';
import '@/features/stage/store';
import '@/features/stories/store';
import '@/features/sync/store';
import '@/features/wall/comment-store';
import '@/features/wall/draft-store';

import type { Action, TargetType } from '../contracts/moderation';
import type { ContentStatus } from '../contracts/wall';

/** Open reports, each from a different person, that hide a post until a moderator decides. */
export const REPORTS_TO_HIDE = 3;
export const REPORT_RATE = { points: 60, seconds: 3600 };
export const CASES_PAGE_SIZE = 20;
/** What a user is called once a moderator has cleared their name. */
export const NEUTRAL_NAMES = { es: 'Usuario', pt: 'Usuário' };

type Standing = {
  targetType: TargetType;
  open: boolean;
  status: ContentStatus | undefined;
  suspended: boolean;
};

/** What a moderator can do with a case as it stands. Only a removal or a reset is final. */
export function possibleActions({ targetType, open, status, suspended }: Standing): Action[] {
  const possible: Record<Action, boolean> = {
    dismiss: open || status === 'hidden',
    hide: status === 'visible' || (status === 'hidden' && open),
    remove: status === 'visible' || status === 'hidden',
    reset: targetType === 'user' && (open || suspended),
    suspend: !suspended,
    reinstate: suspended,
  };
  return (Object.keys(possible) as Action[]).filter((action) => possible[action]);
}

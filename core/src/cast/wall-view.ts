import { CAST_THEMES } from './themes';
import type { CastChange, CastSession, WallView } from '../contracts/cast';

type Controls = Required<CastChange>;

const NO_SLIDE = { text: '', caption: '' };

export function wallViewOf(session: Controls & Pick<CastSession, 'seq'>): WallView {
  const { deck, index, theme, blackout, seq } = session;
  return {
    seq,
    ...((!blackout && deck?.slides[index]) || NO_SLIDE),
    colors: CAST_THEMES[blackout ? 'night' : theme],
    keepLines: deck?.kind === 'song',
  };
}

/** New slides show at once from their first, and whoever chooses a slide takes over from Stage. */
export function withCastChange<Session extends Controls>(session: Session, change: CastChange) {
  const implied: CastChange = {
    ...(change.setlistId && { following: true }),
    ...(change.deck && { index: 0, blackout: false }),
    ...((change.deck !== undefined || change.index !== undefined) && { following: false }),
  };
  const changed: Session = { ...session, ...implied, ...change };
  return {
    ...changed,
    index: Math.min(changed.index, (changed.deck?.slides.length ?? 1) - 1),
    following: changed.following && changed.setlistId !== null,
  };
}

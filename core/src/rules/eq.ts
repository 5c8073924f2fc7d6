export const QUIET_ROOM_SECONDS = 4;
/** Noise is random, and this long holds the narrowest band's reading to about 0.3 dB. */
export const EQ_POSITION_SECONDS = 10;
export const MAX_EQ_POSITIONS = 8;

export const MAX_EQ_DECIBELS = 12;
/** A boost costs headroom and invites feedback, so the advice stops at half of a fader's travel. */
export const MAX_BOOST_DECIBELS = 6;
/** How far a band must stand above the quiet room to count as heard. */
export const MIN_SIGNAL_DECIBELS = 10;

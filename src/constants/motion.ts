export const PRESS_MS = 80;
export const ROUTE_MS = 300;
export const RISE_MS = 260;
export const SINK_MS = 200;
export const PULSE_MS = 800;
export const TYPING_PAUSE_MS = 280;

export const SPRINGS = {
  sheet: { damping: 24, stiffness: 220, mass: 1 },
  segment: { damping: 22, stiffness: 260, mass: 0.9 },
  lens: { damping: 14, stiffness: 220, mass: 0.7 },
} as const;

export const PRESS_MS = 80;
export const ROUTE_MS = 300;
export const TYPING_PAUSE_MS = 280;

export const SPRINGS = {
  sheet: { damping: 24, stiffness: 220, mass: 1 },
  toast: { damping: 20, stiffness: 250, mass: 1.1 },
  segment: { damping: 22, stiffness: 260, mass: 0.9 },
  lens: { damping: 14, stiffness: 220, mass: 0.7 },
} as const;

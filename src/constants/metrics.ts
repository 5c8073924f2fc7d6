export const GUTTER = 16;
export const MIN_TARGET = 44;

export const RADIUS = { small: 12, field: 16, card: 20, sheet: 26, dock: 28, pill: 999 } as const;

export const CONTENT_WIDTH = 800;
export const FORM_WIDTH = 440;
export const WIDE_FROM = 680;

export const TAB_BAR_HEIGHT = 64;
export const DOCK_HEIGHT = 58;
export const DOCK_SPACING = 8;

export const FLOATING_SHADOW = '0 8px 16px rgba(0, 0, 0, 0.12)';

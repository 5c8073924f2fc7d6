/** The wall fades from `top` to `bottom`. The phone's preview and the screen both draw these. */
export const CAST_THEMES = {
  night: { top: '#000000', bottom: '#000000', text: '#FFFFFF', caption: '#C7C7CC' },
  ocean: { top: '#0B3A67', bottom: '#04122B', text: '#FFFFFF', caption: '#B5D9FF' },
  ember: { top: '#5C1A1B', bottom: '#1F0A12', text: '#FFF6E8', caption: '#F5C98B' },
  paper: { top: '#FFFDF7', bottom: '#F1E8D5', text: '#1C1A17', caption: '#5A4A2F' },
} as const;

export type CastTheme = keyof typeof CAST_THEMES;
export const CAST_THEME_IDS = Object.keys(CAST_THEMES) as CastTheme[];

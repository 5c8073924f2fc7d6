import { mix, toHex, transparentize } from 'color2k';

/** Each accent as [light, dark]. All keep a contrast of 4.5 on every surface. */
export const ACCENTS = {
  sky: ['#005EB0', '#3AA6FF'],
  wine: ['#B4192A', '#FC767E'],
  violet: ['#6B47BD', '#AC92FA'],
  ink: ['#18181B', '#FAFAFA'],
  rose: ['#A8324B', '#FF7EB6'],
  olive: ['#006B47', '#34D399'],
  wheat: ['#7B5811', '#F0B429'],
  river: ['#0A6970', '#3FC1C9'],
  clay: ['#9E4214', '#FF8A50'],
} as const;

export type Accent = keyof typeof ACCENTS;
export type Scheme = 'light' | 'dark';
export type Gradient = readonly [string, string];

/** Grounds for a white glyph, on covers and tiles. */
export const GRADIENTS = {
  sky: ['#3B8CEB', '#1746B0'],
  violet: ['#9468F0', '#5430B5'],
  rose: ['#E65A8B', '#A62256'],
  clay: ['#E2702F', '#B03318'],
  wheat: ['#C2860F', '#8F4E0A'],
  olive: ['#27A06A', '#0B6347'],
  river: ['#179CB0', '#0B5C7D'],
  dusk: ['#6B79D6', '#343877'],
} as const satisfies Record<string, Gradient>;

export type Hue = keyof typeof GRADIENTS;

const NEUTRALS = {
  light: {
    text: '#000000',
    secondary: '#45454A',
    tertiary: '#55555B',
    danger: '#A3170F',
    success: '#006240',
    paid: '#6F4A0E',
    hairline: 'rgba(60, 60, 67, 0.16)',
    glassEdge: 'rgba(255, 255, 255, 0.7)',
  },
  dark: {
    text: '#FFFFFF',
    secondary: '#D1D1D6',
    tertiary: '#BEBEC4',
    danger: '#FFA8A3',
    success: '#5EE0AE',
    paid: '#F0C065',
    hairline: 'rgba(84, 84, 88, 0.5)',
    glassEdge: 'rgba(255, 255, 255, 0.14)',
  },
};

export const atOpacity = (color: string, opacity: number) => transparentize(color, 1 - opacity);

const blend = (from: string, to: string, share: number) => toHex(mix(from, to, share));

export function deriveColors(scheme: Scheme, accentName: Accent) {
  const dark = scheme === 'dark';
  const accent: string = ACCENTS[accentName][dark ? 1 : 0];
  const card = dark ? blend('#1C1C1E', accent, 0.07) : blend('#FFFFFF', accent, 0.015);
  return {
    ...NEUTRALS[scheme],
    scheme,
    accent,
    card,
    page: dark ? blend('#000000', accent, 0.05) : blend('#F2F2F7', accent, 0.04),
    inset: dark ? blend('#2C2C2E', accent, 0.1) : blend('#E5E5EA', accent, 0.06),
    /** The thumb of a segmented control, and the tab bar's lens. */
    raised: dark ? blend('#0C0C0D', accent, 0.14) : '#FFFFFF',
    backdrop: dark ? blend(accent, '#000000', 0.82) : blend(accent, '#FFFFFF', 0.86),
    onAccent: dark ? blend(accent, '#000000', 0.87) : '#FFFFFF',
    accentSoft: atOpacity(accent, dark ? 0.14 : 0.1),
    accentOutline: atOpacity(accent, dark ? 0.32 : 0.24),
    scrim: 'rgba(8, 8, 14, 0.42)',
  };
}

export type Colors = ReturnType<typeof deriveColors>;

/** The colours that text and icons may take. */
export type Tone =
  'text' | 'secondary' | 'tertiary' | 'accent' | 'onAccent' | 'danger' | 'success' | 'paid';

import { Platform } from 'react-native';

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TYPE = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  reading: { fontSize: 16, lineHeight: 25, fontWeight: '400' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  button: { fontSize: 14.5, lineHeight: 19, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  link: { fontSize: 13.5, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 12.5, lineHeight: 17, fontWeight: '400' },
  caption: { fontSize: 11.5, lineHeight: 15, fontWeight: '600' },
} as const;

export type TypeVariant = keyof typeof TYPE;

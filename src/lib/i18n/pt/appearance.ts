import type { appearance as spanish } from '../es/appearance';

export const appearance: typeof spanish = {
  title: 'Idioma e aparência',
  language: 'Idioma',
  theme: 'Tema',
  accent: 'Cor',
  themes: { system: 'Automático', light: 'Claro', dark: 'Escuro' },
  accents: {
    sky: 'Céu',
    wine: 'Vinho',
    violet: 'Violeta',
    ink: 'Tinta',
    rose: 'Rosa',
    olive: 'Oliveira',
    wheat: 'Trigo',
    river: 'Rio',
    clay: 'Barro',
  },
};

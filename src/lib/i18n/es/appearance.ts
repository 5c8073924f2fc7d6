export const appearance = {
  title: 'Idioma y apariencia',
  language: 'Idioma',
  theme: 'Tema',
  accent: 'Color',
  themes: { system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  accents: {
    sky: 'Cielo',
    wine: 'Vino',
    violet: 'Violeta',
    ink: 'Tinta',
    rose: 'Rosa',
    olive: 'Olivo',
    wheat: 'Trigo',
    river: 'Río',
    clay: 'Barro',
  },
};

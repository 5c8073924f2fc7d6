import type { melody as spanish } from '../es/melody';

export const melody: typeof spanish = {
  hear: 'Ouvir',
  hearSong: 'Ouvir a melodia',
  stopSong: 'Parar a melodia',
  hearSection: 'Ouvir: {{section}}',
};

export const melody = {
  hear: 'Escuchar',
  hearSong: 'Escuchar la melodía',
  stopSong: 'Detener la melodía',
  hearSection: 'Escuchar: {{section}}',
};

export const melody = {
  hear: 'Escuchar',
  stop: 'Detener',
  hearSong: 'Escuchar la melodía',
  stopSong: 'Detener la melodía',
  hearSection: 'Escuchar: {{section}}',
};

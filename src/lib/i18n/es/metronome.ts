export const metronome = {
  title: 'Metrónomo',
  summary: '{{tempo}} BPM · {{time}}',
  keepsTicking: 'Sigue sonando mientras lees la canción.',
  tempo: 'Tempo',
  unit: 'BPM',
  metre: 'Compás',
  tap: 'Marcar tempo',
  start: 'Iniciar',
  stop: 'Detener',
};

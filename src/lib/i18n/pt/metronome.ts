import type { metronome as spanish } from '../es/metronome';

export const metronome: typeof spanish = {
  title: 'Metrônomo',
  summary: '{{tempo}} BPM · {{time}}',
  keepsTicking: 'Continua tocando enquanto você lê a música.',
  tempo: 'Andamento',
  unit: 'BPM',
  metre: 'Compasso',
  tap: 'Marcar tempo',
  start: 'Iniciar',
  stop: 'Parar',
};

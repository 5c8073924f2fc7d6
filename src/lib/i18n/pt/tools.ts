import type { tools as spanish } from '../es/tools';

export const tools: typeof spanish = {
  forTheBand: 'Para o ensaio e o culto',
  metronome: { title: 'Metrônomo', hint: 'Marque o andamento e escolha o compasso' },
  harmonizer: { title: 'Harmonizador', hint: 'Segundas vozes para sua melodia' },
  eq: { title: 'Assistente de EQ', hint: 'Ajuste o som ao seu salão' },
  cast: { title: 'Projetar', hint: 'Letras e versículos na tela' },
  followTip:
    'Em uma música ou no Palco, ative o microfone e os acordes avançam enquanto você toca.',
};

import { EQ_POSITION_SECONDS } from '@salterio/core/rules/eq';

import type { eq as spanish } from '../es/eq';

export const eq: typeof spanish = {
  title: 'Assistente de EQ',
  step: 'Passo {{number}} de {{total}}',
  microphone: 'Ele serve para medir como o salão soa. Nenhum áudio é gravado nem enviado.',

  guide: 'Ajuste o som ao seu salão',
  guideHint: 'As caixas vão tocar ruído rosa, e o celular dirá em quais bandas mexer na mesa.',
  volumeWarning:
    'Abaixe o volume antes de começar e aumente devagar. Ruído alto prejudica os ouvidos e as caixas.',
  plan: 'Planta do salão: fique no meio, entre os bancos e ao lado do corredor',
  points: {
    connect: {
      title: 'Conecte o celular à mesa',
      hint: 'Por cabo ou Bluetooth. Zere o equalizador e feche os microfones.',
    },
    stand: {
      title: 'Fique onde as pessoas se sentam',
      hint: 'No meio do salão, longe das paredes, com o celular na altura do ouvido e o microfone livre.',
    },
    privacy: { title: 'Nada é gravado', hint: 'Só ficam dez números, um por banda.' },
  },
  start: 'Medir o salão em silêncio',
  showLast: 'Ver a última medição',

  quiet: 'Silêncio, por favor',
  quietHint: 'Estamos medindo o ruído do próprio salão, para não confundi-lo com o das caixas.',
  liveChart: 'Nível ao vivo das dez bandas',
  quietRoom: 'Salão em silêncio',
  now: 'Agora',

  stages: {
    leveling: {
      title: 'Toque o ruído rosa',
      hint: 'Ligue com o volume baixo e aumente devagar, até soar como uma voz forte.',
    },
    moving: {
      title: 'Vá para a posição {{position}}',
      hint: 'Ande alguns bancos e ligue o ruído, sem mexer no equalizador.',
    },
    measuring: {
      title: 'Medindo a posição {{position}}',
      hint: `Mantenha o celular parado e não fale por ${EQ_POSITION_SECONDS} segundos.`,
    },
  },
  playNoise: 'Ruído rosa',
  playNoiseHint: 'Deixe desligado se ele vier da mesa ou de outro celular.',
  signal: {
    good: 'O nível está bom.',
    noSignal: 'Não chega sinal. Ligue o ruído e aumente o volume.',
    clipping: 'O microfone está saturando. Abaixe o volume.',
  },
  spoiled: {
    noSignal: 'O ruído sumiu, então esta medição não vale. Confira a conexão e repita.',
    clipping: 'O microfone saturou, então esta medição não vale. Repita com menos volume.',
  },
  measure: 'Medir aqui',

  outcomes: {
    uneven: {
      title: 'Ajuste o equalizador assim',
      hint: 'Em dB, a partir de onde cada controle está agora. Comece pelos cortes.',
    },
    even: {
      title: 'O som está equilibrado',
      hint: 'Não é preciso mexer em nenhuma das bandas que deu para medir.',
    },
  },
  fadersChart: 'Os ajustes sugeridos, como controles de uma mesa. Mais abaixo, banda por banda.',
  positions_one: '{{count}} posição',
  positions_other: 'Média de {{count}} posições',
  addPosition: 'Medir em outra posição',
  addPositionHint: 'Com três ou mais, a média vale para o salão todo.',
  compare: 'Já ajustei: comparar',
  startOver: 'Começar de novo',
  bands: 'Banda por banda',
  measured: 'Medido: {{decibels}} dB',
  measuredBefore: ' (antes {{decibels}})',
  doubts: {
    roomNoise: 'Encoberta pelo ruído do salão',
    microphone: 'O microfone do celular não a capta bem',
  },
  moves: {
    cut: 'Corte {{decibels}} dB',
    boost: 'Aumente {{decibels}} dB',
    keep: 'Está boa',
    none: 'Não mexa',
  },
  caveat:
    'O microfone de um celular não é calibrado. Use isto como ponto de partida e termine de ouvido, com uma música que você conheça.',

  verdicts: {
    better: 'Ficou mais equilibrado',
    same: 'Ficou quase igual',
    worse: 'Ficou menos equilibrado',
  },
  unevenness: 'Desvio médio: antes {{was}}\u00a0dB, agora {{is}}\u00a0dB.',
  comparisonChart: 'O desvio de cada banda, antes e depois',
  before: 'Antes',
  after: 'Depois',
};

import { EQ_POSITION_SECONDS } from '@salterio/core/rules/eq';

export const eq = {
  title: 'Asistente de EQ',
  step: 'Paso {{number}} de {{total}}',
  microphone: 'Lo usa para medir cómo suena la sala. No graba ni envía ningún audio.',

  guide: 'Ajusta el sonido a tu sala',
  guideHint:
    'Sonará ruido rosa por los parlantes, y el teléfono te dirá qué bandas mover en la consola.',
  volumeWarning:
    'Baja el volumen antes de empezar y súbelo despacio. El ruido fuerte daña los oídos y los parlantes.',
  plan: 'Plano de la sala: ponte a media sala, entre las bancas y a un lado del pasillo',
  points: {
    connect: {
      title: 'Conecta el teléfono a la consola',
      hint: 'Por cable o Bluetooth. Pon el ecualizador en cero y cierra los micrófonos.',
    },
    stand: {
      title: 'Ponte donde se sienta la gente',
      hint: 'A media sala, lejos de las paredes, con el teléfono a la altura del oído y sin tapar su micrófono.',
    },
    privacy: { title: 'No se graba nada', hint: 'Solo se guardan diez cifras, una por banda.' },
  },
  start: 'Medir la sala en silencio',
  showLast: 'Ver la última medición',

  quiet: 'Silencio, por favor',
  quietHint:
    'Estamos midiendo el ruido propio de la sala, para no confundirlo con el de los parlantes.',
  liveChart: 'Nivel en vivo de las diez bandas',
  quietRoom: 'Sala en silencio',
  now: 'Ahora',

  stages: {
    leveling: {
      title: 'Haz sonar el ruido rosa',
      hint: 'Enciéndelo con el volumen abajo y sube despacio, hasta que suene como una voz fuerte.',
    },
    moving: {
      title: 'Ve a la posición {{position}}',
      hint: 'Muévete unas bancas y enciende el ruido, sin tocar el ecualizador.',
    },
    measuring: {
      title: 'Midiendo la posición {{position}}',
      hint: `Mantén el teléfono quieto y no hables durante ${EQ_POSITION_SECONDS} segundos.`,
    },
  },
  playNoise: 'Ruido rosa',
  playNoiseHint: 'Déjalo apagado si sale de la consola o de otro teléfono.',
  signal: {
    good: 'El nivel es bueno.',
    noSignal: 'No llega señal. Enciende el ruido y sube el volumen.',
    clipping: 'El micrófono satura. Baja el volumen.',
  },
  spoiled: {
    noSignal:
      'El ruido dejó de oírse, así que esta medición no cuenta. Revisa la conexión y repítela.',
    clipping: 'El micrófono saturó, así que esta medición no cuenta. Repítela con menos volumen.',
  },
  measure: 'Medir aquí',

  outcomes: {
    uneven: {
      title: 'Mueve así el ecualizador',
      hint: 'En dB, desde donde está ahora cada control. Empieza por los recortes.',
    },
    even: {
      title: 'La sala suena pareja',
      hint: 'No hace falta mover ninguna de las bandas que se pudieron medir.',
    },
  },
  fadersChart:
    'Los ajustes sugeridos, como controles de una consola. Más abajo están banda por banda.',
  positions_one: '{{count}} posición',
  positions_other: 'Promedio de {{count}} posiciones',
  addPosition: 'Medir en otra posición',
  addPositionHint: 'Con tres o más, el promedio sirve para toda la sala.',
  compare: 'Ya ajusté: comparar',
  startOver: 'Empezar de nuevo',
  bands: 'Banda por banda',
  measured: 'Medido: {{decibels}} dB',
  measuredBefore: ' (antes {{decibels}})',
  doubts: {
    roomNoise: 'Se pierde en el ruido de la sala',
    microphone: 'El micrófono del teléfono no la capta bien',
  },
  moves: {
    cut: 'Baja {{decibels}} dB',
    boost: 'Sube {{decibels}} dB',
    keep: 'Está bien',
    none: 'No la muevas',
  },
  caveat:
    'El micrófono de un teléfono no está calibrado. Toma esto como punto de partida y termina de oído, con música que conozcas.',

  verdicts: { better: 'Quedó más pareja', same: 'Quedó casi igual', worse: 'Quedó menos pareja' },
  unevenness: 'Desviación media: antes {{was}}\u00a0dB, ahora {{is}}\u00a0dB.',
  comparisonChart: 'La desviación de cada banda, antes y después',
  before: 'Antes',
  after: 'Después',
};

import type { follow as spanish } from '../es/follow';

export const follow: typeof spanish = {
  name: 'Modo seguir',
  speed: 'velocidade',
  useMicrophone: 'Ativar o microfone',
  reason:
    'O modo seguir ouve seus acordes para avançar com você. O som é processado neste aparelho: nada é gravado nem enviado.',
  opening: { title: 'Abrindo o microfone…', hint: 'Nada é gravado nem enviado.' },
  waiting: { title: 'Ouvindo', hint: 'Toque e a música avança com você.' },
  following: { title: 'Seguindo você', hint: 'Toque em um acorde para ir até ele.' },
  timed: { title: 'Rolando a {{bpm}} BPM', hint: 'Até ouvir a música.' },
  timedDeaf: { title: 'Rolando a {{bpm}} BPM', hint: 'Sem microfone.' },
  deaf: { title: 'Sem microfone', hint: 'Avance com os botões.' },
  noChords: { title: 'Esta música não tem acordes para seguir', hint: 'Avance manualmente.' },
};

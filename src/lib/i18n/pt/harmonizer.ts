import {
  MAX_CLIP_MEGABYTES,
  MAX_CLIP_SECONDS,
  MAX_CLIPS,
  UNSAVED_CLIP_DAYS,
} from '@salterio/core/rules/harmonizer';

import type { harmonizer as spanish } from '../es/harmonizer';

export const harmonizer: typeof spanish = {
  title: 'Harmonizador',
  invite: 'Cante uma melodia',
  inviteHint: `Uma só voz, sem instrumentos, até ${MAX_CLIP_SECONDS} segundos. As harmonias nascem da sua própria voz.`,
  record: 'Gravar',
  stop: 'Parar a gravação',
  singing: 'Gravando. Toque no botão quando terminar.',
  tooLoud: 'Está muito alto. Afaste um pouco o celular.',
  level: 'Nível do microfone',
  microphone: 'Ele serve para gravar sua melodia. Nada sai deste aparelho até você confirmar.',
  pick: 'Escolher um arquivo',
  remaining_one: 'Resta {{count}} harmonia neste mês',
  remaining_other: 'Restam {{count}} harmonias neste mês',
  noneLeft: 'Você já usou as harmonias deste mês',
  clips: 'Suas harmonias',
  noClips: 'As que você criar aparecem aqui. Só você pode abri-las.',
  signIn: 'Criar harmonias requer uma conta.',
  private: 'As harmonias são privadas',
  untitled: 'Harmonia de {{moment}}',
  severalVoices: '{{number}} vozes',
  statuses: { queued: 'Processando', done: 'Não salva', failed: 'Falhou' },

  yourTake: 'Sua gravação',
  discard: 'Descartar',
  discarded: 'Gravação descartada',
  noPreview:
    'Este aparelho não consegue tocar o arquivo. Se for de áudio, você ainda pode enviá-lo.',
  play: 'Ouvir',
  pause: 'Pausar',
  position: 'Posição',
  repeat: 'Repetir',
  voices: 'Vozes',
  parts: {
    melody: 'Melodia',
    thirdAbove: 'Terça acima',
    thirdBelow: 'Terça abaixo',
    fifth: 'Quinta',
  },
  voiceHints: {
    thirdAbove: 'Brilhante, acima da melodia',
    thirdBelow: 'Encorpada, a segunda voz de sempre',
    fifth: 'A mais aguda, completa o acorde',
  },
  create: 'Criar harmonia',
  chooseVoice: 'Escolha pelo menos uma voz',
  confirmTitle: 'Enviar esta gravação?',
  confirmMessage:
    'Ela vai para o servidor do Salterio, que cria as vozes. Só a sua conta poderá abri-la, e você pode excluí-la quando quiser.',
  confirm: 'Enviar e harmonizar',
  uploading: 'Enviando a gravação',

  waiting: 'Aguardando a vez',
  working: 'Criando as vozes',
  workingHint: 'Você pode sair desta tela. O resultado ficará em Suas harmonias.',
  failures: {
    silent: {
      title: 'Não dá para ouvir nada',
      hint: 'A gravação está em silêncio. Chegue mais perto do microfone e cante de novo.',
    },
    noMelody: {
      title: 'Não encontramos uma melodia',
      hint: 'Só se ouve ruído. Cante notas sustentadas em um lugar tranquilo.',
    },
    tooLong: {
      title: 'É longa demais',
      hint: `A gravação dura mais de ${MAX_CLIP_SECONDS} segundos. Corte-a ou escolha outra.`,
    },
    notAudio: {
      title: 'Não foi possível ler o áudio',
      hint: 'O arquivo está danificado ou não tem som. Escolha um m4a, WebM, MP3, WAV ou Ogg.',
    },
    internal: {
      title: 'Não foi possível criar as vozes',
      hint: 'O problema foi do servidor, não da sua gravação.',
    },
  },
  notCounted: 'Esta tentativa não gastou nenhuma das suas harmonias.',
  tryAgain: 'Tentar de novo',

  roll: 'As notas de cada voz',
  solo: 'Solo',
  mute: 'Silenciar',
  majorKey: '{{tonic}} maior',
  minorKey: '{{tonic}} menor',
  key: 'Tom: {{key}}',
  tuning: {
    standard: 'Na afinação padrão (Lá 440)',
    sharp: '{{cents}} cents acima de Lá 440',
    flat: '{{cents}} cents abaixo de Lá 440',
  },
  correctKey: 'Corrigir o tom',
  correctKeyHint:
    'Se alguma nota destoar, escolha o tom em que você cantou. Sua melodia não muda e você não gasta outra harmonia.',
  mode: 'Modo',
  modes: { major: 'Maior', minor: 'Menor' },
  remake: 'Refazer em {{key}}',
  keyFailed: 'Não foi possível mudar o tom. Estas são as vozes de antes.',

  unsaved: `Não salva · dura ${UNSAVED_CLIP_DAYS} dias`,
  saveTitle: 'Salvar a harmonia',
  saveHint: `As que você não salva são apagadas em ${UNSAVED_CLIP_DAYS} dias.`,
  name: 'Nome',
  saved: 'Harmonia salva',
  rename: 'Renomear',
  shareTitle: 'Compartilhar como MP3',
  mix: 'Todas as vozes',
  deleteTitle: 'Excluir esta harmonia?',
  deleteMessage: 'Sua gravação e as vozes serão apagadas do servidor. Não é possível desfazer.',
  errors: {
    'not-audio': 'Esse arquivo não é de áudio. Escolha um m4a, WebM, MP3, WAV ou Ogg.',
    'clip-too-large': `O arquivo tem mais de ${MAX_CLIP_MEGABYTES} MB. Escolha um de até ${MAX_CLIP_SECONDS} segundos.`,
    'too-many-clips': `Você já tem ${MAX_CLIPS} harmonias. Exclua alguma para criar outra.`,
    'clip-not-done': 'As vozes ainda estão sendo criadas. Espere terminar.',
  },
};

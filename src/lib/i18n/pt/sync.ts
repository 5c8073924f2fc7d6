import type { sync as spanish } from '../es/sync';

export const sync: typeof spanish = {
  title: 'Alterações pendentes',
  unsent_one: '{{count}} alteração não enviada',
  unsent_other: '{{count}} alterações não enviadas',
  allSent: 'Está tudo em dia',
  allSentHint: 'O que você alterar sem conexão espera aqui e é enviado assim que a rede voltar.',
  sending: 'Enviando…',
  waitingForConnection: 'Estão salvas neste aparelho. Serão enviadas quando a conexão voltar.',
  waitingForServer: 'Estão salvas neste aparelho. Serão enviadas quando o servidor responder.',
  waitingForSignIn: 'Sua sessão terminou. Entre de novo para enviá-las.',
  stillWaiting: 'O servidor ainda não responde. Vamos continuar tentando.',
  sendNow: 'Enviar',
  refusedToast: 'Uma alteração não foi salva. {{reason}}',
  see: 'Ver',
  discard: 'Descartar',
  understood: 'Entendi',
  kinds: {
    favorite: 'Favorita',
    ownSong: 'Música própria',
    setlist: 'Repertório',
    setlistItem: 'Música de um repertório',
    sermonOutline: 'Esboço',
    gameProgress: 'Progresso de um jogo',
    other: 'Alteração',
  },
  ops: { create: 'Adicionar', update: 'Atualizar', delete: 'Remover' },
};

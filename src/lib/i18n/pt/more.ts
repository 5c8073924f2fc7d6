import type { more as spanish } from '../es/more';

export const more: typeof spanish = {
  welcome: 'Leve sua música com você',
  welcomeHint:
    'Com uma conta grátis você salva músicas, toca com sua banda e compartilha com sua igreja.',
  sessionEnded:
    'Sua sessão terminou. O que você salvou continua aqui e será enviado quando você entrar de novo.',
  suspended: 'Um moderador suspendeu sua conta. Você pode ler, mas não publicar.',
  shortcuts: {
    bible: { title: 'Bíblia', hint: 'Leia e busque passagens' },
    sermons: { title: 'Sermões', hint: 'Prepare seus esboços' },
    cast: { title: 'Projetar', hint: 'Letras na tela da igreja' },
    games: { title: 'Jogos', hint: 'Aventura, canto e quiz' },
  },
  library: 'Sua biblioteca',
  favorites: 'Favoritas',
  ownSongs: 'Minhas músicas',
  downloads: 'Downloads',
  allSent: 'Em dia',
  unsent: '{{amount}} a enviar',
  refused: '{{amount}} a revisar',
  profile: 'Meu perfil',
  notifications: 'Notificações',
  invites: 'Convidar amigos',
  blocked: 'Silenciados e bloqueados',
  moderation: 'Moderação',
  settings: 'Configurações',
  account: 'Conta',
  about: {
    title: 'Sobre o Salterio',
    version: 'Versão {{version}}',
    privacy: 'Sua privacidade',
    noAds: { title: 'Sem anúncios', hint: 'Em nenhum plano.' },
    audio: {
      title: 'Seu áudio fica com você',
      hint: 'O afinador, o modo seguir e os jogos ouvem sem gravar. O harmonizador só envia um áudio quando você confirma.',
    },
    email: {
      title: 'Seu e-mail é privado',
      hint: 'Serve só para entrar, e nenhum outro usuário o vê.',
    },
    credits: 'Créditos',
    songs: {
      title: 'Hinário',
      hint: 'Os hinos incluídos são de domínio público e cada um cita seus autores. Os acordes e as músicas originais do Salterio foram escritos com IA.',
    },
    bibles: {
      title: 'Bíblias',
      hint: 'Reina-Valera 1909 e World English Bible, de domínio público.',
    },
    software: {
      title: 'Software livre',
      hint: 'Posições de violão do chords-db e ícones do Ionicons, com licença MIT.',
    },
  },
};

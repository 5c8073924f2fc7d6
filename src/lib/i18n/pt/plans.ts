import type { plans as spanish } from '../es/plans';

export const plans: typeof spanish = {
  title: 'Salterio Pro',
  names: {
    free: 'Plano Grátis',
    pro: 'Plano Pro',
    church: 'Plano Igreja',
    churchPlus: 'Plano Igreja Plus',
  },
  summaries: {
    free: 'Cifras, afinador, palco, comunidade e jogos',
    pro: 'Harmonias sem limite, busca avançada e mais downloads',
    church: 'Tudo do Pro, graças à sua igreja',
  },
  seePro: 'Ver Pro',
  reasons: {
    general: 'Mais ferramentas para servir todo domingo',
    advancedSearch: 'A busca avançada faz parte do Pro',
    harmonizer: 'Com o Pro, as harmonias não acabam',
    downloads: 'Com o Pro, todo o seu repertório vai com você',
  },
  included: 'Seu plano já inclui tudo isto',
  benefits: {
    harmonizer: {
      title: 'Harmonias sem limite',
      hint: 'O plano Grátis inclui {{harmonies}} por mês',
    },
    advancedSearch: {
      title: 'Busca avançada',
      hint: 'Combine andamento, tom, tema, título, artista e letra',
    },
    downloads: {
      title: 'Até {{paidDownloads}} músicas sem conexão',
      hint: 'O plano Grátis inclui {{freeDownloads}}',
    },
  },
  purchase: 'Obter o Pro',
  purchased: 'Agora você tem o Pro!',
  unavailable:
    'As compras na loja não estão disponíveis, e nada foi cobrado. Peça o Pro a quem administra o seu Salterio, ou use o código da sua igreja.',
  haveCode: 'Tenho um código de igreja',
};

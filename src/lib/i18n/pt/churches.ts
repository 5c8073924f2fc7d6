import type { churches as spanish } from '../es/churches';

export const churches: typeof spanish = {
  title: 'Minha igreja',
  joinTitle: 'Junte-se à sua igreja',
  joinHint: 'Se a sua igreja usa o Salterio, peça o código ao seu líder.',
  code: 'Código da igreja',
  codeMissing: 'Digite o código.',
  join: 'Participar',
  joined: 'Agora você faz parte de {{name}}',
  benefits: 'Como membro, você tem',
  pro: 'Todos os recursos do Pro',
  songs: 'As músicas que a sua igreja compartilha',
  wall: 'As publicações dela no seu mural',
  leave: 'Sair da igreja',
  leaveTitle: 'Sair de {{name}}?',
  leaveMessages: {
    church:
      'Você volta ao plano Grátis e mantém seus downloads. As músicas deixam de ser compartilhadas entre você e a igreja.',
    pro: 'Você mantém seu plano Pro. As músicas deixam de ser compartilhadas entre você e a igreja.',
  },
  errors: {
    'wrong-church-code': 'Nenhuma igreja tem esse código. Confirme com o seu líder.',
  },
};

import type { invites as spanish } from '../es/invites';

export const invites: typeof spanish = {
  title: 'Convidar amigos',
  yourCode: 'Seu código de convite',
  copyCode: 'Copiar código',
  copyLink: 'Copiar link',
  share: 'Compartilhar convite',
  message:
    'Venha comigo para o Salterio: cifras, Bíblia e comunidade. Use meu código {{code}} ou entre aqui: {{link}}',
  badges: {
    seed: 'Semente',
    sprout: 'Broto',
    harvest: 'Colheita',
  },
  earned: 'Conquistada',
  needs_one: '{{count}} convite',
  needs_other: '{{count}} convites',
  toNext_one: 'Falta {{count}} convite para {{badge}}',
  toNext_other: 'Faltam {{count}} convites para {{badge}}',
  allEarned: 'Você tem todas as insígnias. Obrigado por semear!',
  accepted: 'Aceitos ({{accepted}})',
  none: 'Quando alguém criar a conta com o seu código, você verá aqui.',
  field: 'Código de convite (opcional)',
  link: {
    title: 'Você recebeu um convite para o Salterio',
    hint: 'Cifras, afinador, Bíblia e uma comunidade para quem serve com a música.',
    signUp: 'Criar minha conta',
    accept: 'Aceitar o convite',
    accepted: 'Você aceitou o convite de {{name}}',
  },
  errors: {
    'wrong-invite-code': 'Esse código de convite não existe. Confira com quem convidou você.',
    'own-invite-code': 'Você não pode usar o seu próprio código.',
    'already-invited': 'Seu e-mail já aceitou um convite. Continue sem código.',
    'invite-too-late': 'Os convites são para contas novas, e você já faz parte do Salterio.',
  },
};

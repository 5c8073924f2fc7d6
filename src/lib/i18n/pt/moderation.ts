import type { moderation as spanish } from '../es/moderation';

export const moderation: typeof spanish = {
  reason: 'Motivo',
  because: 'Motivo: {{reason}}.',
  suspension: 'Sua conta está suspensa: você pode ler, mas não publicar, comentar nem reagir.',
  reasons: {
    spam: 'Spam ou golpe',
    harassment: 'Assédio ou ofensas',
    hate: 'Ódio ou discriminação',
    sexual: 'Conteúdo sexual',
    violence: 'Violência ou automutilação',
    'child-safety': 'Risco a criança ou adolescente',
    other: 'Outra conduta imprópria',
  },
  targets: {
    post: 'Publicação',
    comment: 'Comentário',
    story: 'Story',
    user: 'Perfil',
  },
  report: {
    post: 'Denunciar publicação',
    comment: 'Denunciar comentário',
    story: 'Denunciar story',
    user: 'Denunciar perfil',
    explanation: 'Escolha o motivo. Só os moderadores saberão que foi você.',
    send: 'Enviar denúncia',
    sent: 'Obrigado. Recebemos sua denúncia.',
  },
  queue: {
    title: 'Moderação',
    closed: 'Esta área é só para moderadores',
    refresh: 'Atualizar',
    reports_one: '{{count}} denúncia',
    reports_other: '{{count}} denúncias',
    hidden: 'Oculto',
    removed: 'Removido',
    suspended: 'Conta suspensa',
    photo: 'Foto denunciada',
    gone: 'Este conteúdo expirou ou foi apagado.',
  },
  views: {
    open: {
      name: 'Pendentes',
      none: 'Não há denúncias pendentes',
      hint: 'As novas aparecem aqui, da mais antiga à mais recente.',
    },
    decided: {
      name: 'Resolvidas',
      none: 'Ainda não há decisões',
      hint: 'Aqui fica o que foi decidido e por quem.',
    },
    suspended: {
      name: 'Suspensos',
      none: 'Não há contas suspensas',
      hint: 'Por aqui se reativa uma conta suspensa.',
    },
  },
  actions: {
    dismiss: 'Descartar',
    restore: 'Restaurar',
    hide: 'Ocultar',
    remove: 'Remover',
    reset: 'Limpar perfil',
    suspend: 'Suspender',
    reinstate: 'Reativar',
  },
  effects: {
    hide: 'O conteúdo deixa de aparecer e pode ser restaurado. O autor verá o motivo.',
    remove: 'O conteúdo é removido para sempre e o arquivo é apagado. O autor verá o motivo.',
    reset: 'O nome e a foto são apagados. A pessoa verá o motivo e poderá escolher outros.',
    suspend:
      'A pessoa não poderá publicar, comentar nem reagir, e o que foi denunciado fica oculto. Ela verá o motivo.',
  },
  done: {
    dismiss: 'Denúncias descartadas',
    hide: 'Conteúdo ocultado',
    remove: 'Conteúdo removido',
    reset: 'Nome e foto removidos',
    suspend: 'Conta suspensa',
    reinstate: 'Conta reativada',
  },
  outcome: {
    title: 'Análise',
    gone: 'Esta análise não está mais disponível',
    thanks: 'Obrigado por avisar. Assim cuidamos juntos da comunidade.',
    dismissed:
      'Um moderador analisou e não encontrou infração. Mesmo assim, você pode silenciar ou bloquear a pessoa pelo perfil dela.',
    openPost: 'Ver a publicação',
    own: {
      dismiss: 'Analisamos seu conteúdo e ele voltou a aparecer',
      hide: 'Um moderador ocultou algo que você publicou',
      remove: 'Um moderador removeu algo que você publicou',
      reset: 'Um moderador removeu seu nome e sua foto',
      suspend: 'Sua conta foi suspensa',
      reinstate: 'Sua conta foi reativada',
    },
  },
  errors: {
    suspended: 'Um moderador suspendeu sua conta. Veja o motivo em Comunidade.',
  },
};

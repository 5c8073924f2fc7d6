import type { notifications as spanish } from '../es/notifications';

export const notifications: typeof spanish = {
  title: 'Notificações',
  unread: 'Notificações não lidas: {{amount}}',
  new: 'Nova',
  open: 'Ver',
  none: 'Tudo em dia',
  noneHint: 'Aqui você verá reações, comentários, novos seguidores e convites.',
  kinds: {
    reaction: '{{name}} reagiu à sua publicação',
    comment: '{{name}} comentou na sua publicação',
    follow: '{{name}} começou a seguir você',
    'setlist-invitation': '{{name}} convidou você para tocar em “{{detail}}”',
    'setlist-joined': '{{name}} entrou em “{{detail}}”',
    'under-review': 'Uma publicação sua está em análise',
  },
  badge: 'Você ganhou a insígnia {{badge}}',
  reportActioned: 'Analisamos sua denúncia e tomamos providências',
  reportDismissed: 'Analisamos sua denúncia e não encontramos infração',
};

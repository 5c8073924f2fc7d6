export const notifications = {
  title: 'Notificaciones',
  unread: 'Notificaciones: {{amount}} sin leer',
  new: 'Nueva',
  open: 'Ver',
  none: 'Todo al día',
  noneHint: 'Aquí verás reacciones, comentarios, seguidores nuevos e invitaciones.',
  kinds: {
    reaction: '{{name}} reaccionó a tu publicación',
    comment: '{{name}} comentó tu publicación',
    follow: '{{name}} empezó a seguirte',
    'setlist-invitation': '{{name}} te invitó a tocar en «{{detail}}»',
    'setlist-joined': '{{name}} se unió a «{{detail}}»',
    'under-review': 'Una publicación tuya está en revisión',
  },
  badge: 'Ganaste la insignia {{badge}}',
  reportActioned: 'Revisamos tu reporte y tomamos medidas',
  reportDismissed: 'Revisamos tu reporte y no encontramos ninguna infracción',
};

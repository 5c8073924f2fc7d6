export const churches = {
  title: 'Mi iglesia',
  joinTitle: 'Únete a tu iglesia',
  joinHint: 'Si tu iglesia usa Salterio, pide su código a tu líder.',
  code: 'Código de la iglesia',
  codeMissing: 'Escribe el código.',
  join: 'Unirme',
  joined: 'Ya eres parte de {{name}}',
  benefits: 'Como miembro tienes',
  pro: 'Todas las funciones de Pro',
  songs: 'Las canciones que comparte tu iglesia',
  wall: 'Sus publicaciones en tu muro',
  leave: 'Salir de la iglesia',
  leaveTitle: '¿Salir de {{name}}?',
  leaveMessages: {
    church:
      'Volverás al plan Gratis y conservarás tus descargas. Dejarán de compartirse las canciones entre tú y la iglesia.',
    pro: 'Conservarás tu plan Pro. Dejarán de compartirse las canciones entre tú y la iglesia.',
  },
  errors: {
    'wrong-church-code': 'Ninguna iglesia tiene ese código. Confírmalo con tu líder.',
  },
};

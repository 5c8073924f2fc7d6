export const more = {
  welcome: 'Lleva tu música contigo',
  welcomeHint:
    'Con una cuenta gratis guardas canciones, tocas con tu banda y compartes con tu iglesia.',
  sessionEnded:
    'Tu sesión terminó. Lo que guardaste sigue aquí y se enviará cuando vuelvas a entrar.',
  suspended: 'Un moderador suspendió tu cuenta. Puedes leer, pero no publicar.',
  shortcuts: {
    bible: { title: 'Biblia', hint: 'Lee y busca pasajes' },
    sermons: { title: 'Sermones', hint: 'Prepara tus bosquejos' },
    cast: { title: 'Proyectar', hint: 'Letras en la pantalla de la iglesia' },
    games: { title: 'Juegos', hint: 'Aventura, canto y trivia' },
  },
  library: 'Tu biblioteca',
  favorites: 'Favoritas',
  ownSongs: 'Mis canciones',
  downloads: 'Descargas',
  allSent: 'Al día',
  unsent: '{{amount}} sin enviar',
  refused: '{{amount}} por revisar',
  profile: 'Mi perfil',
  notifications: 'Notificaciones',
  invites: 'Invitar amigos',
  blocked: 'Silenciados y bloqueados',
  moderation: 'Moderación',
  settings: 'Ajustes',
  account: 'Cuenta',
  about: {
    title: 'Acerca de Salterio',
    version: 'Versión {{version}}',
    privacy: 'Tu privacidad',
    noAds: { title: 'Sin anuncios', hint: 'En ningún plan.' },
    audio: {
      title: 'Tu audio se queda contigo',
      hint: 'El afinador, el modo seguir y los juegos escuchan sin grabar. El armonizador solo envía un audio cuando tú lo confirmas.',
    },
    email: {
      title: 'Tu correo es privado',
      hint: 'Solo sirve para entrar, y ningún otro usuario lo ve.',
    },
    credits: 'Créditos',
    songs: {
      title: 'Himnario',
      hint: 'Los himnos incluidos son de dominio público y cada uno nombra a sus autores. Los acordes y las canciones originales de Salterio están escritos con IA.',
    },
    bibles: {
      title: 'Biblias',
      hint: 'Reina-Valera 1909 y World English Bible, de dominio público.',
    },
    software: {
      title: 'Software libre',
      hint: 'Posiciones de guitarra de chords-db e íconos de Ionicons, con licencia MIT.',
    },
  },
};

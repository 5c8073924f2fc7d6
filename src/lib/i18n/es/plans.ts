export const plans = {
  title: 'Salterio Pro',
  names: {
    free: 'Plan Gratis',
    pro: 'Plan Pro',
    church: 'Plan Iglesia',
    churchPlus: 'Plan Iglesia Plus',
  },
  summaries: {
    free: 'Acordes, afinador, escenario, comunidad y juegos',
    pro: 'Armonías sin límite, búsqueda avanzada y más descargas',
    church: 'Todo lo de Pro, gracias a tu iglesia',
  },
  seePro: 'Ver Pro',
  reasons: {
    general: 'Más herramientas para servir cada domingo',
    advancedSearch: 'La búsqueda avanzada es parte de Pro',
    harmonizer: 'Con Pro, las armonías no se acaban',
    downloads: 'Con Pro, todo tu repertorio va contigo',
  },
  included: 'Tu plan ya incluye todo esto',
  benefits: {
    harmonizer: {
      title: 'Armonías sin límite',
      hint: 'El plan Gratis incluye {{harmonies}} al mes',
    },
    advancedSearch: {
      title: 'Búsqueda avanzada',
      hint: 'Combina tempo, tono, tema, título, artista y letra',
    },
    downloads: {
      title: 'Hasta {{paidDownloads}} canciones sin conexión',
      hint: 'El plan Gratis incluye {{freeDownloads}}',
    },
  },
  purchase: 'Obtener Pro',
  purchased: '¡Ya tienes Pro!',
  unavailable:
    'Las compras en la tienda no están disponibles, y no se te cobró nada. Pide Pro a quien administra tu Salterio, o usa el código de tu iglesia.',
  haveCode: 'Tengo un código de iglesia',
};

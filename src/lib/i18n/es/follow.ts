export const follow = {
  name: 'Modo seguir',
  speed: 'velocidad',
  useMicrophone: 'Activar el micrófono',
  reason:
    'El modo seguir escucha tus acordes para avanzar contigo. El sonido se procesa en este dispositivo: no se graba ni se envía.',
  opening: { title: 'Abriendo el micrófono…', hint: 'No se graba ni se envía nada.' },
  waiting: { title: 'Escuchando', hint: 'Toca y la canción avanza contigo.' },
  following: { title: 'Te estoy siguiendo', hint: 'Elige un acorde para saltar a él.' },
  timed: { title: 'Avanza a {{bpm}} BPM', hint: 'Hasta que oiga la canción.' },
  timedDeaf: { title: 'Avanza a {{bpm}} BPM', hint: 'Sin micrófono.' },
  deaf: { title: 'Sin micrófono', hint: 'Avanza con los botones.' },
  noChords: { title: 'Esta canción no tiene acordes que seguir', hint: 'Avanza a mano.' },
};

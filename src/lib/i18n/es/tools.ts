export const tools = {
  forTheBand: 'Para el ensayo y el culto',
  metronome: { title: 'Metrónomo', hint: 'Marca el tempo y elige el compás' },
  harmonizer: { title: 'Armonizador', hint: 'Segundas voces para tu melodía' },
  eq: { title: 'Asistente de EQ', hint: 'Ajusta el sonido a tu sala' },
  cast: { title: 'Proyectar', hint: 'Letras y versículos en pantalla' },
  followTip:
    'En una canción o en el Escenario, activa el micrófono y los acordes avanzan mientras tocas.',
};

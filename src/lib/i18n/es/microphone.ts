export const microphone = {
  denied: 'Salterio necesita el micrófono',
  openSettings: 'Abrir ajustes',
  browserSettings: 'Ajustes del navegador',
  steps: {
    address: 'Toca el ícono que está junto a la dirección de esta página.',
    allow: 'En los ajustes del sitio, pon Micrófono en Permitir.',
    retry: 'Vuelve aquí y toca Reintentar.',
  },
  unavailable: 'El micrófono no está disponible',
  unavailableHint: 'Revisa que haya uno conectado y que no lo esté usando una llamada u otra app.',
  cannotPlay: 'No se pudo reproducir el sonido.',
};

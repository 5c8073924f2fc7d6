import {
  MAX_IMAGE_MEGABYTES,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
} from '@salterio/core/rules/media';

export const media = {
  cameraDenied: 'Salterio no tiene permiso para usar la cámara.',
  settings: 'Ajustes',
  errors: {
    'media-unsupported': 'No se pudo leer ese archivo. Elige una foto JPEG o PNG, o un video MP4.',
    'image-too-large': `La foto pesa más de ${MAX_IMAGE_MEGABYTES} MB. Elige una más liviana.`,
    'video-too-large': `El video pesa más de ${MAX_VIDEO_MEGABYTES} MB. Recórtalo o elige otro.`,
    'video-too-long': `El video dura más de ${MAX_VIDEO_SECONDS} segundos. Recórtalo o elige otro.`,
    'media-allowance': 'Llegaste al límite de fotos y videos por hoy. Mañana podrás subir más.',
    'media-missing': 'El archivo ya no está en el servidor. Vuelve a enviarlo.',
    'media-lost': 'El archivo ya no está en este dispositivo. Elígelo de nuevo.',
  },
};

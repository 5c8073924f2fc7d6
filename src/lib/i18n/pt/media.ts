import {
  MAX_IMAGE_MEGABYTES,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
} from '@salterio/core/rules/media';

import type { media as spanish } from '../es/media';

export const media: typeof spanish = {
  cameraDenied: 'O Salterio não tem permissão para usar a câmera.',
  settings: 'Configurações',
  errors: {
    'media-unsupported':
      'Não foi possível ler esse arquivo. Escolha uma foto JPEG ou PNG, ou um vídeo MP4.',
    'image-too-large': `A foto tem mais de ${MAX_IMAGE_MEGABYTES} MB. Escolha uma mais leve.`,
    'video-too-large': `O vídeo tem mais de ${MAX_VIDEO_MEGABYTES} MB. Corte-o ou escolha outro.`,
    'video-too-long': `O vídeo dura mais de ${MAX_VIDEO_SECONDS} segundos. Corte-o ou escolha outro.`,
    'media-allowance':
      'Você chegou ao limite de fotos e vídeos de hoje. Amanhã poderá enviar mais.',
    'media-missing': 'O arquivo não está mais no servidor. Envie-o de novo.',
    'media-lost': 'O arquivo não está mais neste aparelho. Escolha-o de novo.',
  },
};

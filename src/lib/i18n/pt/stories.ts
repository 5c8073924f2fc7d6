import { MAX_VIDEO_SECONDS } from '@salterio/core/rules/media';
import { MAX_LIVE_STORIES, STORY_HOURS } from '@salterio/core/rules/stories';

import type { stories as spanish } from '../es/stories';

export const stories: typeof spanish = {
  new: 'Novo story',
  add: 'Story',
  draft: 'Rascunho',
  yours: 'Você',
  of: 'Stories de {{name}}',
  unseenOf: 'Stories de {{name}}, não vistos',
  invitation: 'Compartilhe um momento',
  invitationHint: `Uma foto ou um vídeo de até ${MAX_VIDEO_SECONDS} segundos. Desaparece depois de ${STORY_HOURS} horas.`,
  choose: 'Escolher foto ou vídeo',
  camera: 'Usar a câmera',
  audience: `Por ${STORY_HOURS} horas, fica visível para seus seguidores, sua igreja e quem a segue.`,
  publish: 'Publicar story',
  published: 'Story publicado',
  place: 'Story {{place}} de {{total}}',
  next: 'Próximo story',
  previous: 'Story anterior',
  pause: 'Pausar',
  resume: 'Continuar',
  soundOn: 'Ativar o som',
  soundOff: 'Desativar o som',
  options: 'Opções do story',
  delete: 'Excluir story',
  deleteTitle: 'Excluir este story?',
  deleteMessage: 'Ninguém poderá vê-lo de novo.',
  failedHint: 'Ele pode ter expirado, ou você está sem conexão. Toque para continuar.',
  gone: 'Não há stories para ver',
  goneHint: `Os stories desaparecem depois de ${STORY_HOURS} horas.`,
  errors: {
    'too-many-stories': `Você já tem ${MAX_LIVE_STORIES} stories. Exclua um ou espere expirar.`,
  },
};

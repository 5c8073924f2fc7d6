import type { Language } from '@salterio/core/contracts/common';
import { SIGN_IN_CODE_MINUTES } from '@salterio/core/rules/accounts';

import type { Mail } from './mailer';

const WORDING = {
  es: {
    subject: 'es tu código de Salterio',
    lead: 'Escribe este código en Salterio para entrar:',
    expiry: `Vence en ${SIGN_IN_CODE_MINUTES} minutos y sirve una sola vez. No lo compartas con nadie.`,
    unasked: 'Si no lo pediste, puedes ignorar este mensaje.',
  },
  pt: {
    subject: 'é o seu código do Salterio',
    lead: 'Digite este código no Salterio para entrar:',
    expiry: `Ele vence em ${SIGN_IN_CODE_MINUTES} minutos e vale uma só vez. Não o compartilhe com ninguém.`,
    unasked: 'Se você não o pediu, pode ignorar esta mensagem.',
  },
};

export function codeMail(to: string, code: string, language: Language): Mail {
  const { subject, lead, expiry, unasked } = WORDING[language];
  return { to, subject: `${code} ${subject}`, text: [lead, code, expiry, unasked].join('\n\n') };
}

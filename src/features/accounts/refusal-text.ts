import { t } from 'i18next';

import { ApiError } from '@/lib/api-error';
import { errorText } from '@/lib/i18n/error-text';

/** Why a code was not sent or taken. These limits last long, so the text says how long. */
export function codeRefusalText(error: unknown): string | undefined {
  if (!error) return undefined;
  if (!(error instanceof ApiError && error.retryAfterSeconds)) return errorText(error);
  const minutes = Math.ceil(error.retryAfterSeconds / 60);
  return minutes > 60
    ? t('accounts.waitHours', { hours: Math.ceil(minutes / 60) })
    : t('accounts.waitMinutes', { count: minutes });
}

import type { Target } from '@salterio/core/contracts/moderation';
import { useTranslation } from 'react-i18next';

import type { SheetControl } from '@/components/ui/sheet';
import { toast } from '@/lib/toast';

import { sendReport } from './moderation-api';
import { ReasonSheet } from './reason-sheet';

export function ReportSheet({ target, ...sheet }: SheetControl & { target: Target }) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      {...sheet}
      title={t(`moderation.report.${target.targetType}`)}
      explanation={t('moderation.report.explanation')}
      confirmLabel={t('moderation.report.send')}
      onConfirm={async (reason) => {
        await sendReport(target, reason);
        toast.show(t('moderation.report.sent'));
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type Question = { title: string; message: string; confirmLabel: string; danger?: boolean };
type State = { question?: Question; resolve?: (confirmed: boolean) => void };

const useStore = create<State>(() => ({}));

function answer(confirmed: boolean) {
  useStore.getState().resolve?.(confirmed);
  useStore.setState({ resolve: undefined });
}

/** Asks in a sheet, and resolves to whether the user agreed. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useStore.setState({ question, resolve }));
}

export function ConfirmOutlet() {
  const { t } = useTranslation();
  const { question, resolve } = useStore();
  if (!question) return null;
  return (
    <Sheet open={!!resolve} onClose={() => answer(false)} title={question.title}>
      <Text variant="reading" tone="secondary">
        {question.message}
      </Text>
      <Button
        large
        kind={question.danger ? 'danger' : 'primary'}
        label={question.confirmLabel}
        onPress={() => answer(true)}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={() => answer(false)} />
    </Sheet>
  );
}

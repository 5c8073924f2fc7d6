import { reasonSchema, type Reason } from '@salterio/core/contracts/moderation';
import { View } from '@tamagui/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Group, GroupRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { errorText } from '@/lib/i18n/error-text';

type Props = SheetControl & {
  title: string;
  explanation: string;
  confirmLabel: string;
  danger?: boolean;
  /** Chosen until the user picks another. */
  suggested?: Reason;
  onConfirm: (reason: Reason) => Promise<unknown>;
};

export function ReasonSheet(props: Props) {
  const { open, onClose, title, explanation, confirmLabel, suggested, onConfirm } = props;
  const { t } = useTranslation();
  const [picked, setPicked] = useState<Reason>();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: onConfirm });
  const chosen = picked ?? suggested;

  function close() {
    onClose();
    setPicked(undefined);
    reset();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={title}
      footer={
        <>
          {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
          <Button
            large
            kind={props.danger ? 'danger' : 'primary'}
            label={confirmLabel}
            disabled={!chosen}
            busy={isPending}
            onPress={() => chosen && mutate(chosen, { onSuccess: close })}
          />
        </>
      }>
      <Text tone="secondary" paddingHorizontal={2}>
        {explanation}
      </Text>
      <View role="radiogroup" aria-label={t('moderation.reason')}>
        <Group>
          {reasonSchema.options.map((reason) => (
            <GroupRow
              key={reason}
              role="radio"
              aria-checked={reason === chosen}
              label={t(`moderation.reasons.${reason}`)}
              trailing={
                reason === chosen ? (
                  <Icon name="checkmark-circle" size={22} tone="accent" />
                ) : (
                  <Icon name="ellipse-outline" size={22} tone="tertiary" />
                )
              }
              onPress={() => setPicked(reason)}
            />
          ))}
        </Group>
      </View>
    </Sheet>
  );
}

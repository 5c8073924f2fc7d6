import { setlistContextSchema, type SetlistDetails } from '@salterio/core/contracts/setlists';
import { MAX_SETLIST_NAME_LENGTH } from '@salterio/core/rules/setlists';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Group, GroupRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Segments } from '@/components/ui/segments';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { useLanguage } from '@/lib/preferences';
import { toast } from '@/lib/toast';

import { comingSunday, longDay } from './dates';
import { MonthPicker } from './month-picker';

function DateAndContext({ control }: { control: Control<SetlistDetails> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = useController({ control, name: 'date' }).field;
  const context = useController({ control, name: 'context' }).field;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Group title={t('setlists.date')}>
        <GroupRow
          icon="calendar-outline"
          label={longDay(date.value, language)}
          aria-expanded={picking}
          trailing={
            <Icon name={picking ? 'chevron-up' : 'chevron-down'} size={16} tone="tertiary" />
          }
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
        />
      </Group>
      {picking && (
        <MonthPicker
          value={date.value}
          onChange={(day) => {
            date.onChange(day);
            setPicking(false);
          }}
        />
      )}
      <Segments
        label={t('setlists.context')}
        options={setlistContextSchema.options.map((value) => ({
          value,
          label: t(`setlists.contexts.${value}`),
        }))}
        value={context.value}
        onChange={context.onChange}
      />
    </>
  );
}

type Props = SheetControl & {
  title: string;
  action: string;
  initial?: Partial<SetlistDetails>;
  onSave: (details: SetlistDetails) => Promise<unknown>;
};

/** The form lives outside the sheet, so closing it by accident loses nothing. */
export function DetailsSheet({ initial = {}, action, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const { name = '', date = comingSunday(), context = 'service' } = initial;
  const { control, handleSubmit, reset, formState } = useForm<SetlistDetails>({
    values: { name, date, context },
    resetOptions: { keepDirtyValues: true },
  });

  const save = handleSubmit(async (details) => {
    await onSave(details);
    sheet.onClose();
    reset(undefined, { keepDirtyValues: false });
  });
  const submit = () => void save().catch(toast.error);

  return (
    <Sheet
      {...sheet}
      footer={<Button large label={action} busy={formState.isSubmitting} onPress={submit} />}>
      <FormField
        control={control}
        name="name"
        rules={{ validate: (text) => text.trim() !== '' || t('setlists.nameMissing') }}
        label={t('setlists.name')}
        placeholder={t('setlists.nameExample')}
        maxLength={MAX_SETLIST_NAME_LENGTH}
        enterKeyHint="done"
      />
      <DateAndContext control={control} />
    </Sheet>
  );
}

import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Stepper } from '@/components/ui/stepper';

type ButtonProps = { open: boolean; onChange: (open: boolean) => void };

/** Shows and hides a TextSizeStepper. */
export function TextSizeButton({ open, onChange }: ButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="text"
      kind={open ? 'primary' : 'card'}
      label={t('bible.textSize')}
      aria-expanded={open}
      onPress={() => onChange(!open)}
    />
  );
}

export function TextSizeStepper(props: Omit<ComponentProps<typeof Stepper>, 'label' | 'text'>) {
  const { t } = useTranslation();
  const label = t('bible.textSize');
  return <Stepper {...props} label={label} text={`${label}: ${props.value}`} />;
}

import { languageSchema, type Language } from '@salterio/core/contracts/common';
import { songCategorySchema, type SongCategory } from '@salterio/core/contracts/songs';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

type Choice<Value> = { value: Value | undefined; onChange: (value: Value | undefined) => void };

type Props<Value> = Choice<Value> & {
  options: readonly Value[];
  labelOf: (value: Value) => string;
};

/** Chips of which one or none is on. */
export function FilterChips<Value extends string>({
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  return options.map((option) => (
    <Chip
      key={option}
      label={labelOf(option)}
      selected={option === value}
      onPress={() => onChange(option === value ? undefined : option)}
    />
  ));
}

export function LanguageChips(choice: Choice<Language>) {
  const { t } = useTranslation();
  return (
    <FilterChips
      {...choice}
      options={languageSchema.options}
      labelOf={(language) => t(`common.languages.${language}`)}
    />
  );
}

export function CategoryChips(choice: Choice<SongCategory>) {
  const { t } = useTranslation();
  return (
    <FilterChips
      {...choice}
      options={songCategorySchema.options}
      labelOf={(category) => t(`songs.categories.${category}`)}
    />
  );
}

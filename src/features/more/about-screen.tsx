import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Group, GroupRow } from '@/components/ui/group';
import { Screen } from '@/components/ui/screen';
import { BrandHeading } from '@/features/accounts/brand-heading';

const SECTIONS = [
  {
    title: 'privacy',
    rows: [
      { name: 'noAds', icon: 'eye-off-outline' },
      { name: 'audio', icon: 'mic-outline' },
      { name: 'email', icon: 'mail-outline' },
    ],
  },
  {
    title: 'credits',
    rows: [
      { name: 'songs', icon: 'musical-notes-outline' },
      { name: 'bibles', icon: 'book-outline' },
      { name: 'software', icon: 'code-slash-outline' },
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('more.about.title')}>
      <BrandHeading title="Salterio" hint={t('more.about.version', { version })} />
      {SECTIONS.map(({ title, rows }) => (
        <Group key={title} title={t(`more.about.${title}`)}>
          {rows.map(({ name, icon }) => (
            <GroupRow
              key={name}
              icon={icon}
              label={t(`more.about.${name}.title`)}
              hint={t(`more.about.${name}.hint`)}
            />
          ))}
        </Group>
      ))}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { OnOffRow } from '@/components/ui/group';
import type { IconName } from '@/components/ui/icon';

import { gameSettings, type Settings, useGameSetting } from './settings';

type Props = { name: keyof Settings; icon: IconName; hint?: string };

export function SettingRow({ name, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <OnOffRow
      {...row}
      label={t(`games.settings.${name}`)}
      on={useGameSetting(name)}
      onChange={(on) => gameSettings.change({ [name]: on })}
    />
  );
}

import type { BibleVersion } from '@salterio/core/contracts/bible';
import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Cover, hueOf } from '@/components/ui/cover';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/lib/toast';

import { versionsQuery } from './bible-api';
import { bibleDownloads, useDownloadShare } from './downloads';
import {
  bibleActions,
  useDownloadedRevision,
  useKnownVersions,
  useVersionId,
  useVersionLabel,
} from './store';

function VersionRow({ version, onChoose }: { version: BibleVersion; onChoose: () => void }) {
  const { t } = useTranslation();
  const { id, name, label, language, revision } = version;
  const current = useVersionId() === id;
  const stored = useDownloadedRevision(id);
  const share = useDownloadShare(id);
  const upToDate = stored === revision;

  return (
    <Row
      title={name}
      subtitle={current ? `${label} · ${t('bible.inUse')}` : label}
      current={current}
      leading={<Cover hue={hueOf(id)} text={language.split('-')[0].toUpperCase()} />}
      onPress={onChoose}
      actions={
        upToDate ? (
          <IconButton
            kind="plain"
            tone="secondary"
            icon="trash-outline"
            label={t('bible.removeDownload', { label })}
            onPress={() => bibleDownloads.remove(id).catch(toast.error)}
          />
        ) : (
          <IconButton
            kind="soft"
            icon="arrow-down"
            label={t('bible.download', { label })}
            disabled={share !== undefined}
            onPress={() => bibleDownloads.start(version).catch(toast.error)}
          />
        )
      }>
      {share !== undefined && <ProgressBar label={t('bible.downloading')} share={share} />}
      {share === undefined && stored !== undefined && (
        <Text variant="caption" tone={upToDate ? 'success' : 'paid'}>
          {t(upToDate ? 'bible.downloaded' : 'bible.outdated')}
        </Text>
      )}
    </Row>
  );
}

/** Opens the versions to choose from and download. When `compact`, the screen shows the label. */
export function VersionPicker({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { error, refetch } = useQuery(versionsQuery);
  const versions = useKnownVersions();
  const label = useVersionLabel();
  const name = label ? `${t('bible.version')}: ${label}` : t('bible.version');
  const opener = { icon: 'library-outline', onPress: () => setOpen(true) } as const;

  return (
    <>
      {compact ? (
        <IconButton {...opener} label={name} />
      ) : (
        <Chip {...opener} label={label ?? name} aria-label={name} />
      )}
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('bible.versions')}
        subtitle={t('bible.versionsHint')}>
        <QueryView query={{ data: versions.length ? versions : undefined, error, refetch }}>
          {(listed) => (
            <YStack paddingHorizontal={8}>
              {listed.map((version) => (
                <VersionRow
                  key={version.id}
                  version={version}
                  onChoose={() => {
                    bibleActions.choose(version.id);
                    setOpen(false);
                  }}
                />
              ))}
            </YStack>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}

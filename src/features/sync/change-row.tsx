import type { PendingChange } from '@salterio/core/sync/queue';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { codeText } from '@/lib/i18n/error-text';
import { toast } from '@/lib/toast';

import { pendingActions } from './pending';

const LOOKS = {
  favorite: { icon: 'heart', hue: 'rose' },
  ownSong: { icon: 'musical-note', hue: 'violet' },
  setlist: { icon: 'list', hue: 'sky' },
  setlistItem: { icon: 'musical-notes', hue: 'sky' },
  sermonOutline: { icon: 'document-text', hue: 'wheat' },
  gameProgress: { icon: 'game-controller', hue: 'olive' },
  other: { icon: 'create', hue: 'dusk' },
} as const;

const kindOf = (entity: string) => (entity in LOOKS ? (entity as keyof typeof LOOKS) : 'other');

export function ChangeRow({ change }: { change: PendingChange }) {
  const { t } = useTranslation();
  const { id, entity, op, payload, refusal } = change;
  const kind = kindOf(entity);
  const { title, name } = payload as { title?: string; name?: string };
  const [what, action] = [t(`sync.kinds.${kind}`), t(`sync.ops.${op}`)];
  const row = (
    <Row
      title={title || name || what}
      subtitle={title || name ? `${what} · ${action}` : action}
      leading={<Cover size={42} {...LOOKS[kind]} />}
      trailing={refusal ? null : <Icon name="time-outline" size={18} tone="tertiary" />}
    />
  );
  if (!refusal) return row;

  const dropped = refusal.code === 'suspended';
  return (
    <Card gap={6} paddingTop={6} marginBottom={10}>
      {row}
      <Text tone="danger">{t('sync.refusedToast', { reason: codeText(refusal.code) })}</Text>
      <XStack gap={8} justifyContent="flex-end" flexWrap="wrap">
        <Button
          kind="neutral"
          label={t(dropped ? 'sync.understood' : 'sync.discard')}
          onPress={() => pendingActions.dismiss(id).catch(toast.error)}
        />
        {!dropped && (
          <Button
            kind="soft"
            label={t('common.retry')}
            onPress={() => pendingActions.retry(id).catch(toast.error)}
          />
        )}
      </XStack>
    </Card>
  );
}

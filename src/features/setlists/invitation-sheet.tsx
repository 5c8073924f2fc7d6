import type { Setlist } from '@salterio/core/contracts/setlists';
import { JOIN_TOKEN_HOURS, MAX_MEMBERS } from '@salterio/core/rules/setlists';
import { joinPath } from '@salterio/core/setlists/invitation';
import { XStack, YStack } from '@tamagui/stacks';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { QrCode } from '@/components/ui/qr-code';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { ErrorState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useSecondsLeft } from '@/hooks/use-seconds-left';
import { copyText } from '@/lib/clipboard';
import { publicLink } from '@/lib/navigation';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

import { setlistsApi } from './setlists-api';

type CodeProps = { setlist: Setlist; token: string; madeAtMs: number; onRenew: () => void };

function Code({ setlist, token, madeAtMs, onRenew }: CodeProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const hoursLeft = Math.ceil(useSecondsLeft(madeAtMs, JOIN_TOKEN_HOURS * 3600) / 3600);
  const revocation = useMutation({ mutationFn: setlistsApi.revoke, onError: toast.error });
  const link = publicLink(joinPath(token));
  const dead = revocation.isSuccess || hoursLeft === 0;
  const message = t('setlists.invitation.message', { name: setlist.name, link });

  return (
    <>
      <YStack alignSelf="center">
        <QrCode value={link} label={t('setlists.invitation.code')} />
        {dead && (
          <YStack
            position="absolute"
            inset={0}
            gap={10}
            alignItems="center"
            justifyContent="center"
            borderRadius={RADIUS.card}
            backgroundColor={atOpacity(colors.card, 0.95)}>
            <Icon name="time-outline" size={36} tone="secondary" />
            <Text role="alert" variant="heading">
              {t(hoursLeft ? 'setlists.invitation.revoked' : 'setlists.join.invitation-expired')}
            </Text>
            <Button icon="refresh" label={t('setlists.invitation.renew')} onPress={onRenew} />
          </YStack>
        )}
      </YStack>
      <YStack gap={2} opacity={dead ? 0 : 1} aria-hidden={dead}>
        <Text variant="row" textAlign="center">
          {t('setlists.invitation.validFor', { count: hoursLeft })}
        </Text>
        <Text tone="secondary" textAlign="center">
          {t('setlists.invitation.hint')}
        </Text>
      </YStack>
      <XStack gap={8} flexWrap="wrap">
        <Button
          icon="share-outline"
          label={t('setlists.invitation.sendLink')}
          disabled={dead}
          style={{ flexGrow: 1 }}
          onPress={() => shareText(message).catch(toast.error)}
        />
        <Button
          kind="soft"
          icon="link"
          label={t('setlists.invitation.copyLink')}
          disabled={dead}
          style={{ flexGrow: 1 }}
          onPress={() => copyText(link).catch(toast.error)}
        />
      </XStack>
      <Button
        kind="plain"
        label={t('setlists.invitation.revoke')}
        disabled={dead}
        busy={revocation.isPending}
        onPress={() => revocation.mutate(setlist.id)}
      />
    </>
  );
}

/** The server keeps only a token's hash, so each opening of the sheet makes a new one. */
function Invitation({ setlist }: { setlist: Setlist }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ['setlists', 'invitation', setlist.id],
    queryFn: () => setlistsApi.invite(setlist.id),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) {
    return (
      <YStack height={420} justifyContent="center">
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      </YStack>
    );
  }
  return (
    <Code
      key={data.token}
      setlist={setlist}
      token={data.token}
      madeAtMs={dataUpdatedAt}
      onRenew={() => void refetch()}
    />
  );
}

export function InvitationSheet({ setlist, ...sheet }: SheetControl & { setlist: Setlist }) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t('setlists.invitation.title')}
      subtitle={t('setlists.band.count', { count: setlist.members.length, most: MAX_MEMBERS })}>
      <Invitation setlist={setlist} />
    </Sheet>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Group, GroupRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Grid, Tile } from '@/components/ui/tile';
import { BrandHeading } from '@/features/accounts/brand-heading';
import { requireAccount } from '@/features/accounts/gate';
import { SessionNotice } from '@/features/accounts/session-notice';
import { MembershipCard } from '@/features/plans/membership-card';
import { useIsWide } from '@/hooks/use-is-wide';
import { useLanguage } from '@/lib/preferences';
import { useAccount } from '@/lib/session';

import { AccountBanner } from './account-banner';
import { AccountGroup } from './account-group';
import { CommunityGroup } from './community-group';
import { LibraryGroup } from './library-group';

const SHORTCUTS = [
  { name: 'bible', route: '/bible', icon: 'book', hue: 'sky' },
  { name: 'sermons', route: '/sermons', icon: 'reader', hue: 'clay' },
  { name: 'cast', route: '/cast', icon: 'tv', hue: 'violet' },
  { name: 'games', route: '/games', icon: 'game-controller', hue: 'olive' },
] as const;

const signIn = () => void requireAccount();

function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <Card alignItems="center" paddingVertical={26} paddingHorizontal={20}>
      <BrandHeading title={t('more.welcome')} hint={t('more.welcomeHint')} />
      <Button label={t('accounts.signIn')} style={{ paddingHorizontal: 34 }} onPress={signIn} />
    </Card>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const language = useLanguage();
  const wide = useIsWide();

  return (
    <Screen kind="tab" title={t('common.tabs.more')}>
      <SessionNotice text={t('more.sessionEnded')} />
      {account?.suspended && <Notice tone="danger" icon="ban" text={t('more.suspended')} />}
      {account ? <AccountBanner account={account} /> : <WelcomeCard />}
      {account && <MembershipCard account={account} />}
      <Grid columns={wide ? 4 : 2}>
        {SHORTCUTS.map(({ name, route, ...look }) => (
          <Tile
            key={name}
            {...look}
            title={t(`more.shortcuts.${name}.title`)}
            hint={t(`more.shortcuts.${name}.hint`)}
            onPress={() => router.push(route)}
          />
        ))}
      </Grid>
      {account && <LibraryGroup />}
      {account && <CommunityGroup account={account} />}
      <Group title={t('more.settings')}>
        <GroupRow
          icon="color-palette-outline"
          label={t('appearance.title')}
          value={t(`common.languages.${language}`)}
          onPress={() => router.push('/preferences')}
        />
        <GroupRow
          icon="information-circle-outline"
          label={t('more.about.title')}
          onPress={() => router.push('/about')}
        />
      </Group>
      {account && <AccountGroup churchName={account.church?.name} />}
    </Screen>
  );
}

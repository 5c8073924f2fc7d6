import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorState } from '@/components/ui/states';
import { GUTTER } from '@/constants/metrics';
import { hasErrorCode } from '@/lib/api-error';

import { Prompter } from './prompter';
import type { Scene } from './use-scene';
import { WholeChart } from './whole-chart';

type Props = { scene: Scene; steers: boolean; onAddSong: () => void };

function NothingToRead({ scene: { item, part, failure }, onAddSong }: Props) {
  const { t } = useTranslation();
  if (!item) {
    return (
      <EmptyState
        icon="musical-notes-outline"
        title={t('stage.noSongs')}
        action={{ icon: 'add', label: t('setlists.addSongs'), onPress: onAddSong }}
      />
    );
  }
  if (part) return <EmptyState icon="document-text-outline" title={t('songView.empty')} />;
  if (!failure) return <Skeleton />;
  return hasErrorCode(failure.error, 'not-found') ? (
    <EmptyState
      icon="lock-closed-outline"
      title={t('stage.unreadable')}
      hint={t('stage.unreadableHint')}
    />
  ) : (
    <ErrorState {...failure} />
  );
}

export function SongPane(props: Props) {
  const { scene, steers } = props;
  const { item, part, stop, setup } = scene;
  if (!part || !stop) {
    return (
      <ScrollView contentContainerStyle={{ padding: GUTTER }}>
        <NothingToRead {...props} />
      </ScrollView>
    );
  }
  return setup.wholeChart ? (
    <WholeChart key={item?.id} scene={scene} part={part} steers={steers} />
  ) : (
    <Prompter scene={scene} part={part} stop={stop} />
  );
}

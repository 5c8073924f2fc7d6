import { roomCodeSchema } from '@salterio/core/contracts/trivia';
import { roomPath } from '@salterio/core/trivia/link';
import { levelOf } from '@salterio/core/trivia/score';
import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { Grid, Tile } from '@/components/ui/tile';
import { requireAccount } from '@/features/accounts/gate';
import { BoardsButton } from '@/features/games/boards-button';
import { GAME_WIDTH } from '@/features/games/layout';
import { BANNER, Poster } from '@/features/games/poster';
import { Stars } from '@/features/games/stars';
import { useProgress } from '@/features/games/store';
import { toast } from '@/lib/toast';

import { DifficultyPicker } from './difficulty-picker';
import { useDifficulty } from './store';
import { createRoom } from './trivia-api';

const openRoom = (code: string) => router.push(roomPath(code));

function SoloCard() {
  const { t } = useTranslation();
  const { scores, stars } = useProgress('trivia');
  const index = levelOf(useDifficulty()) - 1;
  return (
    <Card padding={0} gap={0} overflow="hidden">
      <Poster game="trivia" style={BANNER} />
      <YStack padding={12} gap={12}>
        <DifficultyPicker />
        <XStack alignItems="center" gap={8} paddingHorizontal={6}>
          <Text variant="link" tone="secondary" flex={1}>
            {scores[index] ? t('games.best', { score: scores[index] }) : t('trivia.noBest')}
          </Text>
          <Stars count={stars[index] ?? 0} size={20} />
        </XStack>
        <Button
          large
          icon="play"
          label={t('trivia.playAlone')}
          onPress={() => router.push('/games/trivia/solo')}
        />
      </YStack>
    </Card>
  );
}

function CodeForm() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submit = handleSubmit(({ code }) => openRoom(roomCodeSchema.parse(code)));
  return (
    <YStack gap={10}>
      <FormField
        control={control}
        name="code"
        rules={{
          validate: (code) => roomCodeSchema.safeParse(code).success || t('trivia.codeProblem'),
        }}
        label={t('trivia.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button kind="soft" icon="enter-outline" label={t('trivia.join')} onPress={() => submit()} />
    </YStack>
  );
}

export function TriviaScreen() {
  const { t } = useTranslation();
  const difficulty = useDifficulty();
  const creating = useMutation({ mutationFn: createRoom, onError: toast.error });

  async function create() {
    if (!creating.isPending && (await requireAccount()))
      creating.mutate(difficulty, { onSuccess: openRoom });
  }

  return (
    <Screen
      title={t('games.names.trivia')}
      subtitle={t('trivia.rules')}
      actions={<BoardsButton game="trivia" />}
      maxWidth={GAME_WIDTH}>
      <SoloCard />
      <SectionTitle title={t('trivia.together')} />
      <Grid columns={2}>
        <Tile
          icon="people"
          hue="violet"
          title={t('trivia.create')}
          hint={t(creating.isPending ? 'trivia.creating' : 'trivia.createHint')}
          onPress={create}
        />
        <Tile
          icon="qr-code"
          hue="river"
          title={t('trivia.scan')}
          hint={t('trivia.scanHint')}
          onPress={() => router.push('/games/trivia/scan')}
        />
      </Grid>
      <CodeForm />
    </Screen>
  );
}

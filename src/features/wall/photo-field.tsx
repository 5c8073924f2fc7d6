import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { RADIUS } from '@/constants/metrics';
import { previewUri } from '@/features/media/kept-files';
import { pickMedia, type LocalMedia } from '@/features/media/pick-media';

type Props = { photo: LocalMedia | undefined; onChange: (photo: LocalMedia | null) => void };

export function PhotoField({ photo, onChange }: Props) {
  const { t } = useTranslation();
  if (!photo) {
    const pick = () => pickMedia().then((picked) => picked && onChange(picked));
    return <Button kind="soft" icon="image" label={t('wall.compose.addPhoto')} onPress={pick} />;
  }
  return (
    <View position="relative">
      <Image
        source={previewUri(photo)}
        accessibilityLabel={t('wall.compose.photo')}
        style={[styles.photo, { aspectRatio: Math.max(1, photo.width / photo.height || 1) }]}
      />
      <IconButton
        icon="close"
        label={t('wall.compose.removePhoto')}
        style={styles.remove}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: RADIUS.field },
  remove: { position: 'absolute', top: 6, right: 6 },
});

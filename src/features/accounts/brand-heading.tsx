import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';

import { Text } from '@/components/ui/text';

const LOGO = require('@assets/images/logo.png');

/** The app's logo over a centred title. */
export function BrandHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <YStack alignItems="center" gap={6} paddingBottom={6}>
      <Image source={LOGO} aria-hidden style={{ width: 68, height: 68, marginBottom: 8 }} />
      <Text role="heading" variant="title" fontSize={23} textAlign="center">
        {title}
      </Text>
      <Text tone="secondary" textAlign="center" width="100%" maxWidth={340}>
        {hint}
      </Text>
    </YStack>
  );
}

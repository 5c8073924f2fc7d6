import { XStack } from '@tamagui/stacks';

import { Button } from './button';
import { Text } from './text';

type Props = { title: string; action?: { label: string; onPress: () => void } };

export function SectionTitle({ title, action }: Props) {
  return (
    <XStack alignItems="center" gap={8}>
      <Text role="heading" variant="section" flex={1}>
        {title}
      </Text>
      {action && (
        <Button
          kind="plain"
          aria-label={`${action.label}: ${title}`}
          style={{ paddingHorizontal: 4, marginVertical: -9 }}
          {...action}
        />
      )}
    </XStack>
  );
}

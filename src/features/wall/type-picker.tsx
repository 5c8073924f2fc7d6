import { postTypeSchema, type PostType } from '@salterio/core/contracts/wall';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { POST_LOOKS, usePostInk } from './post-looks';

type Props = { value: PostType; onChange: (type: PostType) => void };

function TypeOption({ type, value, onChange }: Props & { type: PostType }) {
  const { t } = useTranslation();
  const colors = useColors();
  const ink = usePostInk(type);
  const chosen = type === value;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      style={{ justifyContent: 'center' }}
      onPress={() => onChange(type)}>
      <XStack
        minHeight={36}
        paddingHorizontal={13}
        gap={6}
        alignItems="center"
        borderRadius={RADIUS.pill}
        borderWidth={1}
        borderColor={chosen ? ink : colors.hairline}
        backgroundColor={chosen ? ink : colors.card}>
        <Icon name={POST_LOOKS[type].icon} size={16} color={chosen ? colors.onAccent : ink} />
        <Text variant="link" tone={chosen ? 'onAccent' : 'secondary'}>
          {t(`wall.types.${type}`)}
        </Text>
      </XStack>
    </Tap>
  );
}

export function TypePicker(props: Props) {
  const { t } = useTranslation();
  return (
    <XStack role="radiogroup" aria-label={t('wall.compose.type')} flexWrap="wrap" columnGap={8}>
      {postTypeSchema.options.map((type) => (
        <TypeOption key={type} type={type} {...props} />
      ))}
    </XStack>
  );
}

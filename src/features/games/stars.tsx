import { MAX_STARS } from '@salterio/core/rules/games';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Art } from './art';
import { type Drawing, line, PAINT, shape } from './drawing';
import { Motion } from './motion';

const OUTLINE = 'M20 4L25 14.5L36.5 16L28 24L30 35.5L20 30L10 35.5L12 24L3.5 16L15 14.5Z';
export const STAR: Drawing = [line(PAINT.deepGold, 5, OUTLINE), shape(PAINT.gold, OUTLINE)];
const EMPTY_STAR: Drawing = [line('#8E8E99', 2.5, OUTLINE)];

type Props = { count: number; size?: number; /** They pop in one by one. */ awarded?: boolean };

export function Stars({ count, size = 16, awarded }: Props) {
  const { t } = useTranslation();
  return (
    <XStack accessible role="img" aria-label={t('games.stars', { count })} gap={size / 10}>
      {Array.from({ length: MAX_STARS }, (_, index) => {
        const star = <Art key={index} drawing={index < count ? STAR : EMPTY_STAR} size={size} />;
        if (!awarded) return star;
        return (
          <Motion key={index} name="pop" delayMs={250 + 220 * index}>
            {star}
          </Motion>
        );
      })}
    </XStack>
  );
}

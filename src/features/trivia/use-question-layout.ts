import { longestWordLength } from '@salterio/core/text/longest-word';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TYPE } from '@/constants/type';
import { GAME_WIDTH } from '@/features/games/layout';

const ROOMY_HEIGHT = 720;
/** A bold letter's mean width in ems. */
const LETTER_EMS = 0.64;

export type QuestionLayout = { isRoomy: boolean; columns: 1 | 2 };

/** The clock is running, so the question and all its answers must show without scrolling. */
export function useQuestionLayout(options: string[]): QuestionLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isRoomy = (height - top - bottom) / fontScale >= ROOMY_HEIGHT;
  const letters = longestWordLength(options);
  const longestWord = letters * LETTER_EMS * TYPE[isRoomy ? 'heading' : 'row'].fontSize * fontScale;
  const halfWidth = Math.min(width, GAME_WIDTH) / 2 - (isRoomy ? 52 : 42);
  return { isRoomy, columns: longestWord > halfWidth ? 1 : 2 };
}

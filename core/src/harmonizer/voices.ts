export const HARMONY_VOICES = ['thirdAbove', 'thirdBelow', 'fifth'] as const;
export type HarmonyVoice = (typeof HARMONY_VOICES)[number];

/** Every line of a result: the singer's own and the voices made from it. */
export const HARMONY_PARTS = ['melody', ...HARMONY_VOICES] as const;
export type HarmonyPart = (typeof HARMONY_PARTS)[number];

/** The semitones from the melody that count as each voice's interval. */
export const VOICE_INTERVALS: Record<HarmonyVoice, readonly number[]> = {
  thirdAbove: [3, 4],
  thirdBelow: [-3, -4],
  fifth: [7],
};

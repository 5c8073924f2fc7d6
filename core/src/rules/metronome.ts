export const METRONOME_BPM = { min: 30, max: 240 } as const;

export const METRES = ['2/4', '3/4', '4/4', '6/8', '9/8', '12/8'];
export const USUAL_METRE = '4/4';

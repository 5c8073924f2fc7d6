import { metronome } from '@/features/shell/chunks';

export default metronome.screen('MetronomeScreen');

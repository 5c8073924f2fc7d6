import { tuner } from '@/features/shell/chunks';

export default tuner.screen('TunerScreen');

import { cast } from '@/features/shell/chunks';

export default cast.screen('CastScreen');

import { harmonizer } from '@/features/shell/chunks';

export default harmonizer.screen('ClipScreen');

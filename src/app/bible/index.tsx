import { bible } from '@/features/shell/chunks';

export default bible.screen('BibleScreen');

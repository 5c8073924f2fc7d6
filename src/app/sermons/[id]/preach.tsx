import { sermons } from '@/features/shell/chunks';

export default sermons.screen('PreachScreen');

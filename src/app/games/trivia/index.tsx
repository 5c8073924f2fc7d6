import { games } from '@/features/shell/chunks';

export default games.screen('TriviaScreen');

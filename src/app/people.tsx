import { everyday } from '@/features/shell/chunks';

export default everyday.screen('FindPeopleScreen');

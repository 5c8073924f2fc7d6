import { eq } from '@/features/shell/chunks';

export default eq.screen('EqScreen');

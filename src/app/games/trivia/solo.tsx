import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(async () => (await import('@/features/games/screens')).SoloScreen);

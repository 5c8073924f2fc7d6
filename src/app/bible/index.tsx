import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/bible/bible-screen').then((module) => module.BibleScreen),
);

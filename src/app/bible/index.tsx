import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/bible/screens').then((module) => module.BibleScreen),
);

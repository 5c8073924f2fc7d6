import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/bible/reader-screen').then((module) => module.ReaderScreen),
);

import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/sermons/sermons-screen').then((module) => module.SermonsScreen),
);

import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/sermons/screens').then((module) => module.PreachScreen),
);

import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/sermons/outline-screen').then((module) => module.OutlineScreen),
);

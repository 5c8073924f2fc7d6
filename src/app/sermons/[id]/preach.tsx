import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/sermons/preach-screen').then((module) => module.PreachScreen),
);

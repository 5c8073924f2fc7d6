import { lazyScreen } from '@/components/ui/lazy-screen';

export default lazyScreen(() =>
  import('@/features/cast/cast-screen').then((module) => module.CastScreen),
);

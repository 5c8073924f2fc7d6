import { lazyScreens } from '@/components/ui/lazy-screens';

export const everyday = lazyScreens(() => import('./everyday-screens'));
export const bible = lazyScreens(() => import('@/features/bible/screens'));
export const cast = lazyScreens(() => import('@/features/cast/cast-screen'));
export const eq = lazyScreens(() => import('@/features/eq/eq-screen'));
export const games = lazyScreens(() => import('@/features/games/screens'));
export const harmonizer = lazyScreens(() => import('@/features/harmonizer/screens'));
export const metronome = lazyScreens(() => import('@/features/metronome/metronome-screen'));
export const sermons = lazyScreens(() => import('@/features/sermons/screens'));
export const tuner = lazyScreens(() => import('@/features/tuner/tuner-screen'));

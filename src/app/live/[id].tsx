export { StageScreen as default } from '@/features/stage/stage-screen';

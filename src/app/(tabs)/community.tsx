export { WallScreen as default } from '@/features/wall/wall-screen';

export { PostScreen as default } from '@/features/wall/post-screen';

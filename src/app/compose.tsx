export { ComposeScreen as default } from '@/features/wall/compose-screen';

export { ShelfScreen as default } from '@/features/songs/shelf-screen';

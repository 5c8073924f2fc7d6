export { FavoritesScreen as default } from '@/features/library/favorites-screen';

export { SongsScreen as default } from '@/features/songs/songs-screen';

export { SongScreen as default } from '@/features/song-view/song-screen';

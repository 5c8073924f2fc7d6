export { OwnSongsScreen as default } from '@/features/library/own-songs-screen';

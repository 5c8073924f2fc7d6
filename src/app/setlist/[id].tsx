export { SetlistScreen as default } from '@/features/setlists/setlist-screen';

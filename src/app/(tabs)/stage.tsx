export { SetlistsScreen as default } from '@/features/setlists/setlists-screen';

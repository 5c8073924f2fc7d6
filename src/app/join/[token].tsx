export { JoinScreen as default } from '@/features/setlists/join-screen';

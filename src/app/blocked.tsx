export { BlockedScreen as default } from '@/features/people/blocked-screen';

export { PendingScreen as default } from '@/features/sync/pending-screen';

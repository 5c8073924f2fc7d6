export { InvitesScreen as default } from '@/features/invites/invites-screen';

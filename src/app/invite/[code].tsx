export { InviteLinkScreen as default } from '@/features/invites/invite-link-screen';

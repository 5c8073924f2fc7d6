export { OutcomeScreen as default } from '@/features/moderation/outcome-screen';

export { SignInRoute as default } from '@/features/shell/sign-in-route';

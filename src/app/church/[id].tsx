export { ChurchScreen as default } from '@/features/people/church-screen';

export { AboutScreen as default } from '@/features/more/about-screen';

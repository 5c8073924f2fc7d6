export { MyChurchScreen as default } from '@/features/churches/my-church-screen';

export { ImportScreen as default } from '@/features/library/import/import-screen';

export { ScanScreen as default } from '@/features/setlists/scan-screen';

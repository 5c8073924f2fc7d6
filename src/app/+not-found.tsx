export { MissingScreen as default } from '@/features/shell/dead-ends';

export { EditorScreen as default } from '@/features/library/editor/editor-screen';

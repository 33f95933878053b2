export { EditorScreen as default } from '@/src/components/editor/EditorScreen';

export { PolicyEditorScreen as default } from '@/features/policy/policy-editor-screen';

export { DocumentScreen as default } from '@/features/documents/detail/document-view';

export { LibraryTabs as default } from '@/features/library/library-tabs';

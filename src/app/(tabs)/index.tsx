export { SongsScreen as default } from '@/features/library/songs-screen';

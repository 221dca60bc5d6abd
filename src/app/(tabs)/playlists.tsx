export { PlaylistsScreen as default } from '@/features/library/playlists-screen';

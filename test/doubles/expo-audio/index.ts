export { setAudioModeAsync } from './audio-mode';
export { createAudioPlaylist } from './playlist';

export { setAudioModeAsync } from './audio-mode';
export { createAudioPlayer } from './player';
export { createAudioPlaylist } from './playlist';
export { AudioModule, AudioQuality, IOSOutputFormat, requestRecordingPermissionsAsync } from './microphone';

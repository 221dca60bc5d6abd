export { setAudioModeAsync } from './audio-mode';
export { createAudioPlaylist } from './playlist';
export { AudioModule, AudioQuality, IOSOutputFormat, requestRecordingPermissionsAsync } from './microphone';

import { setAudioModeAsync } from 'expo-audio';

import { soundUnavailable } from './audio-unavailable';

let applied: Promise<void> | null = null;

/**
 * Switches iOS between playback and play-and-record; the band goes on sounding in both.
 * Switch it off again after a take, since Bluetooth headphones drop to call quality while it is on.
 */
export function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  // Both platforms reset whatever is left out, so the whole mode is given every time.
  applied = setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  }).catch((cause: unknown) => {
    applied = null;
    throw soundUnavailable(cause);
  });
  return applied;
}

/** Call before any sound, straight from the tap that asks for it: browsers allow sound only then. */
export function beginAudioSession(): Promise<void> {
  return applied ?? setRecordingAllowed(false);
}

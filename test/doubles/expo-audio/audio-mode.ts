import type { AudioMode } from 'expo-audio';

/** The mode last set. Native code gives a default to whatever a call leaves out, so nothing carries over. */
export const session: { mode: Partial<AudioMode> } = { mode: {} };

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  if (mode.playsInSilentMode === false && (mode.allowsRecording || mode.shouldPlayInBackground)) {
    throw new Error('Impossible audio mode: recording and background playback need playsInSilentMode');
  }
  session.mode = mode;
}

import { holdAudioContext } from './audio-output-context';

/** A browser plays and records at once with no switch. */
export async function setRecordingAllowed(_allowsRecording: boolean): Promise<void> {}

/** Does not wait for the context: before the first tap it would wait for ever, and its clock only runs once it has woken. */
export async function beginAudioSession(): Promise<void> {
  holdAudioContext()();
}

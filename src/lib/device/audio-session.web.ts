import { holdAudioContext } from './audio-output-context';

/** Does not wait for the context: before the first tap it would wait for ever, and its clock only runs once it has woken. */
export async function beginAudioSession(): Promise<void> {
  holdAudioContext()();
}

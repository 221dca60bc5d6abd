// `AudioPlayer` playing a WAV file of the app's own format on the (fake) clock.
import { File } from 'expo-file-system';

const BYTES_PER_MS = 176.4;

/** Those that have not been released. `remove` alone neither silences nor frees one. */
export const players = new Set<{ uri: string; playing: boolean }>();

export function createAudioPlayer({ uri }) {
  let listener;
  let timer;
  const player = {
    uri,
    playing: false,
    addListener: (_event, added) => void (listener = added),
    play() {
      const { exists, size } = new File(uri);
      player.playing = exists;
      timer = setTimeout(() => {
        player.playing = false;
        listener({ didJustFinish: exists, error: exists ? null : 'Source error' });
      }, size / BYTES_PER_MS);
    },
    pause() {
      if (!players.has(player)) throw new Error('Cannot use a shared object that was already released');
      player.playing = false;
      clearTimeout(timer);
    },
    remove() {},
    release: () => players.delete(player),
  };
  players.add(player);
  return player;
}

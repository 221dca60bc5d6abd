// `AudioPlayer` playing a WAV file of the app's own format on the (fake) clock.
import { File } from 'expo-file-system';

const BYTES_PER_MS = 176.4;
const HEADER_BYTES = 44;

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
      const { size } = new File(uri);
      const isPlayable = size >= HEADER_BYTES;
      player.playing = isPlayable;
      timer = setTimeout(() => {
        player.playing = false;
        listener({ didJustFinish: isPlayable, error: isPlayable ? null : 'Source error' });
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

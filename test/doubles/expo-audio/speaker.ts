/** What the phone's speaker has played, and what the system can do to the players that feed it. */

import type { AudioPlaylistStatus } from 'expo-audio';

interface SystemControl {
  readonly currentStatus: AudioPlaylistStatus;
  advance(): void;
  interrupt(): void;
  endInterruption(): void;
}

let pieces: Int16Array[] = [];

export const speaker = {
  /** Playlists that have not been released. */
  playlists: new Set<SystemControl>(),
  /** Things that a phone would have let pass with a glitch or a leak. */
  faults: [] as string[],
  /** How often a playlist has played its last entry: once for each performance, and once for each underrun. */
  finishes: 0,
  /** Sound is refused: on iOS `play` throws, as during a call, and on Android it does nothing, as with audio disabled. */
  isTaken: false,
  receive(pcm: Int16Array): void {
    pieces.push(pcm);
  },
  /** Interleaved stereo, with pauses left out. */
  played(): Int16Array {
    const pcm = new Int16Array(pieces.reduce((length, piece) => length + piece.length, 0));
    pieces.reduce((offset, piece) => (pcm.set(piece, offset), offset + piece.length), 0);
    return pcm;
  },
  /** Sound is handed over every 10 ms; this brings `played` up to the present moment. */
  catchUp(): void {
    speaker.playlists.forEach((playlist) => playlist.advance());
  },
  /** A call comes in. */
  interrupt(): void {
    speaker.playlists.forEach((playlist) => playlist.interrupt());
  },
  /** The call ends: both platforms restart what they had paused. */
  endInterruption(): void {
    speaker.playlists.forEach((playlist) => playlist.endInterruption());
  },
  forgetPlayed(): void {
    pieces = [];
  },
  reset(): void {
    pieces = [];
    speaker.faults = [];
    speaker.finishes = 0;
    speaker.isTaken = false;
  },
};

import { getPractice } from '@/features/practice/store';
import { preferenceRecords } from '@/features/preferences/store';
import { getSong } from '@/features/songs/store';
import type { Song } from '@/lib/music/song';
import { HORN_SEMITONES, transposeChart } from '@/lib/music/transpose';

export function requireSong(songId: string): Song {
  const song = getSong(songId);
  if (!song) throw new Error('This song is no longer in your library.');
  return song;
}

/** The song in the key that the user chose for it, written for their instrument. */
export function shownChart(songId: string): Song {
  const hornSemitones = HORN_SEMITONES[preferenceRecords.get().globalTransposition];
  return transposeChart(requireSong(songId), getPractice(songId).transposition + hornSemitones);
}

import { styleOf } from '@/lib/band/styles';
import type { SongSummary } from '@/lib/formats/stored-song';

export function feelOf({ styleLabel, styleId }: SongSummary): string {
  return styleLabel || styleOf(styleId).name;
}

/** "1 song", "1,460 songs". */
export function countOf(count: number, noun: string): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${noun}${count === 1 ? '' : 's'}`;
}

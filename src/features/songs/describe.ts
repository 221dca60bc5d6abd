import { styleOf } from '@/lib/band/styles';
import type { SongSummary } from '@/lib/formats/stored-song';

export function feelOf({ styleLabel, styleId }: SongSummary): string {
  return styleLabel || styleOf(styleId).name;
}

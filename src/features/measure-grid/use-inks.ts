import { useColors } from '@/hooks/use-colors';
import type { Ink } from '@/lib/formats/lead-sheet/drawing';

export function useInks(chordColor?: string): Record<Ink, string> {
  const { text, muted, accent, onAccent } = useColors();
  return { chord: chordColor ?? text, barline: muted, sign: accent, remark: muted, paper: onAccent };
}

import { FONT_FAMILIES } from '@/lib/formats/lead-sheet/lettering';

/** By family name, as expo-font takes them. */
export const CHORD_FONT_FILES: Record<string, number> = {
  [FONT_FAMILIES.hand]: require('@vexflow-fonts/musejazztext/musejazztext.otf'),
  [FONT_FAMILIES.clean]: require('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf'),
  [FONT_FAMILIES.signs]: require('@vexflow-fonts/leland/leland.otf'),
};

/** The chord fonts, under `node_modules`. */
export const FONT_FILES = {
  hand: '@vexflow-fonts/musejazztext/musejazztext.otf',
  clean: '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
  signs: '@vexflow-fonts/leland/leland.otf',
};

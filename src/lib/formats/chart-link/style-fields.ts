import { forumAccompaniment, matchStyle } from '@/lib/band/match-style';
import { STYLES, styleOf } from '@/lib/band/styles';
import type { Meter } from '@/lib/music/meter';
import type { Chart } from '@/lib/music/song';
import { writePlain } from './text';

export interface StyleFields {
  accompaniment: string;
  label: string;
}

/** "Medium Blues [Second Line]": the author's label, then a style that neither it nor the forums name. */
const LABEL_WITH_STYLE = /^(.+) \[([^[\]]+)\]$/s;
const STYLES_BY_NAME = new Map(STYLES.map((style) => [style.name, style]));

/** The style of a song, and the tempo that it takes where the link has none. */
function readStyle({ accompaniment, label }: StyleFields, meter: Meter): Pick<Chart, 'styleId' | 'styleLabel' | 'tempo'> {
  const parts = label.endsWith(']') ? LABEL_WITH_STYLE.exec(label) : null;
  const named = parts && STYLES_BY_NAME.get(parts[2]);
  const { style, tempo } = named ? { style: named, tempo: named.tempo } : matchStyle({ accompaniment, label, meter });
  const styleLabel = named ? parts[1] : label;
  return styleLabel && styleLabel !== style.name ? { styleId: style.id, styleLabel, tempo } : { styleId: style.id, tempo };
}

export type StyleReader = typeof readStyle;

/** Remembers its answers, since a long playlist has only a few different styles. */
export function createStyleReader(): StyleReader {
  const known = new Map<string, ReturnType<StyleReader>>();
  return (fields, meter) => {
    const key = `${fields.accompaniment}=${fields.label}=${meter}`;
    let style = known.get(key);
    if (!style) known.set(key, (style = readStyle(fields, meter)));
    return style;
  };
}

export function writeStyle({ styleId, styleLabel, timeSig }: Chart): StyleFields {
  const style = styleOf(styleId);
  const fields = { accompaniment: forumAccompaniment(style), label: writePlain(styleLabel ?? '') || style.name };
  return readStyle(fields, timeSig).styleId === style.id ? fields : { ...fields, label: `${fields.label} [${style.name}]` };
}

import { isCompound } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { DEFAULT_STYLE_ID, plainWords, STYLES, styleOf } from './styles';
import type { Style } from './styles';

/** The forums' names for accompaniments. A style is shared under the first name that it has here. */
const FORUM_NAMES: Record<string, string> = {
  'Jazz-Medium Swing': 'medium-swing',
  'Jazz-Slow Swing': 'slow-swing',
  'Jazz-Medium Up Swing': 'medium-up-swing',
  'Jazz-Up Tempo Swing': 'up-tempo-swing',
  'Jazz-Swing Two/Four': 'swing-two-four',
  'Jazz-Ballad Swing': 'ballad-swing',
  'Jazz-Ballad Even': 'ballad-even',
  'Jazz-Gypsy Jazz': 'gypsy-jazz',
  'Jazz-Even 8ths': 'even-8ths',
  'Jazz-Afro 12/8': 'afro-12-8',
  'Jazz-Latin': 'latin-jazz',
  'Jazz-Latin/Swing': 'latin-swing',
  'Jazz-Bossa Nova': 'bossa-nova',
  'Latin-Brazil: Bossa Acoustic': 'bossa-acoustic',
  'Latin-Brazil: Bossa Electric': 'bossa-electric',
  'Latin-Brazil: Samba': 'samba',
  'Latin-Cuba: Bolero': 'bolero',
  'Latin-Cuba: Cha Cha Cha': 'cha-cha-cha',
  'Latin-Cuba: Son Montuno 2–3': 'son-montuno-2-3',
  'Latin-Cuba: Son Montuno 3–2': 'son-montuno-3-2',
  'Latin-Argentina: Tango': 'tango',
  'Pop-Rock': 'rock',
  'Pop-Slow Rock': 'slow-rock',
  'Pop-Rock 12/8': 'rock-12-8',
  'Pop-Soul': 'soul',
  'Pop-RnB': 'rnb',
  'Pop-Smooth': 'smooth',
  'Pop-Funk': 'funk',
  'Pop-Disco': 'disco',
  'Pop-Reggae': 'reggae',
  'Pop-Country': 'country',
  'Pop-Bluegrass': 'bluegrass',
  'Pop-Shuffle': 'shuffle',
};

/** What a freely written label means, with a tempo where it is not the style's own. The first match wins. */
const LABEL_RULES: [pattern: RegExp, styleId: string, tempo?: number][] = [
  [/latin.*swing|swing.*latin/, 'latin-swing'],
  [/slow bossa|ballad.*bossa/, 'bossa-nova', 100],
  [/gypsy bossa/, 'bossa-acoustic', 150],
  [/bossa/, 'bossa-nova'],
  [/bolero|rh?umba|beguine/, 'bolero'],
  [/cha ?cha/, 'cha-cha-cha'],
  [/montuno 3/, 'son-montuno-3-2'],
  [/\bson\b|salsa|montuno|merengue/, 'son-montuno-2-3'],
  [/tango|milonga/, 'tango'],
  [/choro|afoxe|baiao|calypso/, 'samba', 176],
  [/samba/, 'samba'],
  [/afro ?cuban|latin|mambo/, 'latin-jazz'],
  [/afro/, 'afro-12-8'],
  [/gypsy ballad/, 'gypsy-jazz', 80],
  [/gypsy|manouche|musette/, 'gypsy-jazz'],
  [/bluegrass/, 'bluegrass'],
  [/(country|folk) rock/, 'rock'],
  [/folk/, 'folk'],
  [/country blues/, 'shuffle'],
  [/country swing|western/, 'swing-two-four'],
  [/country ballad|slow country/, 'country', 80],
  [/country/, 'country'],
  [/gospel|hymn/, 'gospel'],
  [/slow shuffle/, 'shuffle', 84],
  [/slow.*blues|ballad.*blues|blues.*ballad/, 'slow-blues'],
  [/(fast|bright|up).*(blues|shuffle)|boogie/, 'shuffle', 156],
  [/funk/, 'funk'],
  [/(electric|rock|chicago) blues|blues rock/, 'chicago-blues'],
  [/jazz blues/, 'medium-swing'],
  [/shuffle|blues/, 'shuffle'],
  [/rock.*roll|rockabilly/, 'rock-n-roll'],
  [/rock.*12 8|doo ?wop/, 'rock-12-8'],
  [/slow rock|rock ballad/, 'slow-rock'],
  [/pop ballad|slow pop/, 'pop-ballad'],
  [/\bpop\b|beatles/, 'pop'],
  [/rock/, 'rock'],
  [/soul|motown/, 'soul'],
  [/\br ?n? ?b\b|hip hop/, 'rnb'],
  [/smooth/, 'smooth'],
  [/disco/, 'disco'],
  [/house|dance/, 'house'],
  [/reggae|\bska\b/, 'reggae'],
  [/16th|fusion/, 'even-16ths'],
  [/ballad even|even ballad|dream/, 'ballad-even'],
  [/\beven|straight|8th/, 'even-8ths'],
  [/waltz ballad|slow waltz/, 'jazz-waltz', 90],
  [/(up|fast) waltz/, 'jazz-waltz', 210],
  [/waltz/, 'jazz-waltz'],
  [/rubato$/, 'ballad-even'],
  [/slow ballad/, 'ballad-swing', 54],
  [/ballad|slowly|rubato/, 'ballad-swing'],
  [/second line/, 'second-line'],
  [/new orleans/, 'new-orleans-swing'],
  [/\btrad|dixie|circus|\brag/, 'trad-jazz'],
  [/hard bop/, 'hard-bop'],
  [/medium (up|bop|fast)|bright/, 'medium-up-swing'],
  [/\bup\b|fast|bop/, 'up-tempo-swing'],
  [/medium slow/, 'slow-swing', 104],
  [/slow/, 'slow-swing'],
];

/** Styles that a label implies but that have a closer relative in three or in compound time. */
const IN_THREE: Record<string, string> = { 'medium-swing': 'jazz-waltz', 'medium-up-swing': 'jazz-waltz' };
const IN_COMPOUND: Record<string, string> = {
  'rock': 'rock-12-8', 'slow-rock': 'rock-12-8', 'pop': 'rock-12-8', 'soul': 'rock-12-8', 'latin-jazz': 'afro-12-8',
};

const BY_FORUM_NAME = new Map(Object.entries(FORUM_NAMES).map(([name, id]) => [plainWords(name), styleOf(id)]));
const BY_NAME = new Map(STYLES.map((style) => [style.name, style]));
const INCLUDED_BY_WORDS = new Map(STYLES.filter(({ packId }) => !packId).map((style) => [plainWords(style.name), style]));

/** Labels are a few words; reading no further keeps the patterns' cost bounded. */
const LABEL_LENGTH_READ = 80;

export interface StyleMatch {
  style: Style;
  tempo: number;
}

/** A chart in 2/4 counts a cut-time style at half its tempo, and one in three takes the style's own tempo for that. */
export function usualTempo(style: Style, meter: Meter, tempo = style.tempo): number {
  if (style.tempoInThree && (meter === '3/4' || meter === '6/4')) return style.tempoInThree;
  return style.isCutTime && meter === '2/4' ? Math.round(tempo / 2) : tempo;
}

function counted(style: Style, meter: Meter, tempo?: number): StyleMatch {
  return { style, tempo: usualTempo(style, meter, tempo) };
}

function matchLabel(label: string, meter: Meter): StyleMatch {
  const words = plainWords(label.slice(0, LABEL_LENGTH_READ));
  const named = INCLUDED_BY_WORDS.get(words);
  if (named) return counted(named, meter);
  const [, id = DEFAULT_STYLE_ID, tempo] = LABEL_RULES.find(([pattern]) => pattern.test(words)) ?? [];
  const relative = meter === '3/4' ? IN_THREE[id] : isCompound(meter) ? IN_COMPOUND[id] : undefined;
  return counted(styleOf(relative ?? id), meter, tempo);
}

/**
 * The style and tempo for an imported song. The accompaniment that its author chose comes first, then the label.
 * A label that is exactly a style's name gives that style, so that a shared link keeps it.
 */
export function matchStyle({ accompaniment, label, meter }: { accompaniment: string; label: string; meter: Meter }): StyleMatch {
  const style = BY_FORUM_NAME.get(plainWords(accompaniment)) ?? (accompaniment ? undefined : BY_NAME.get(label));
  if (style) return counted(style, meter);
  return matchLabel(accompaniment ? accompaniment.replace(/^[^-]*-([^:]*:)?/, '') : label, meter);
}

/** Empty where the forums have no name for the style. */
export function forumAccompaniment(style: Style): string {
  return Object.keys(FORUM_NAMES).find((name) => FORUM_NAMES[name] === style.id) ?? '';
}

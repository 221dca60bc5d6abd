import { resolveHarmony } from '@/lib/music/harmony';
import type { ChordChange } from '@/lib/music/harmony';
import { keySignature } from '@/lib/music/key';
import { beatsInBar, beatUnit, isCompound } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { keyOf, metersOf } from '@/lib/music/song';
import type { Chart, Measure } from '@/lib/music/song';
import { HORN_SEMITONES } from '@/lib/music/transpose';
import type { Horn } from '@/lib/music/transpose';
import { escapeMarkup } from '../markup';
import { barlinesXml } from './barlines';
import { directionsXml } from './directions';
import { harmonyXml } from './harmony';

/** Of a quarter note. Halves, thirds and fifths of a beat are all whole numbers of them. */
const DIVISIONS = 120;
const MEASURES_PER_SYSTEM = 4;
const HORN_STEPS = { Bb: 1, G: 3, F: 4, Eb: 5 };
const NOTE_TYPES: Record<number, string> = { 2: 'half', 4: 'quarter', 8: 'eighth' };

function timeXml(meter: Meter): string {
  return `<time><beats>${beatsInBar(meter)}</beats><beat-type>${beatUnit(meter)}</beat-type></time>`;
}

/** From the written pitch down to the one that sounds. */
function transposeXml(horn: Horn): string {
  if (horn === 'C') return '';
  return `<transpose><diatonic>${-HORN_STEPS[horn]}</diatonic><chromatic>${-HORN_SEMITONES[horn]}</chromatic></transpose>`;
}

function openingAttributes(chart: Chart, meter: Meter, horn: Horn): string {
  const sharps = keySignature(keyOf(chart));
  const fifths = Math.abs(sharps) > 7 ? sharps - 12 * Math.sign(sharps) : sharps;
  return (
    `<divisions>${DIVISIONS}</divisions><key><fifths>${fifths}</fifths><mode>${chart.keyMode}</mode></key>${timeXml(meter)}` +
    `<clef><sign>G</sign><line>2</line></clef>${transposeXml(horn)}` +
    '<measure-style><slash type="start" use-stems="no"/></measure-style>'
  );
}

function slashXml(meter: Meter, duration: number, hasFermata: boolean): string {
  const type = isCompound(meter) ? '<type>quarter</type><dot/>' : `<type>${NOTE_TYPES[beatUnit(meter)]}</type>`;
  return (
    '      <note dynamics="0"><unpitched><display-step>B</display-step><display-octave>4</display-octave></unpitched>' +
    `<duration>${duration}</duration>${type}<stem>none</stem><notehead>slash</notehead>` +
    `${hasFermata ? '<notations><fermata/></notations>' : ''}</note>\n`
  );
}

/** A silent slash for each beat, and each chord before the slash that it falls on. */
function notesXml({ alternates, fermata }: Measure, changes: ChordChange[], meter: Meter): string {
  const beatDivisions = (DIVISIONS * 4) / beatUnit(meter);
  const slashDivisions = beatDivisions * (isCompound(meter) ? 3 : 1);
  const slashCount = (beatsInBar(meter) * beatDivisions) / slashDivisions;
  const harmonies = new Array<string>(slashCount).fill('');
  let slash = 0;
  const place = ({ beat, chord }: ChordChange, isAlternate: boolean): void => {
    const start = Math.round((beat - 1) * beatDivisions);
    slash = Math.min(slashCount - 1, Math.floor(start / slashDivisions));
    harmonies[slash] += harmonyXml(chord, start - slash * slashDivisions, isAlternate);
  };
  for (const change of changes) place(change, false);
  const heldSlash = fermata ? slash : -1;
  for (const { beat, root, quality, bass } of alternates ?? []) if (root) place({ beat, chord: { root, quality, bass } }, true);
  let xml = '';
  for (let index = 0; index < slashCount; index++) xml += harmonies[index] + slashXml(meter, slashDivisions, index === heldSlash);
  return xml;
}

/**
 * A MusicXML 4.0 lead sheet of chord symbols over slashes. Repeat-bar signs are written out as their chords.
 * `horn` is the instrument that the chart is already written for.
 */
export function writeMusicXml(chart: Chart, horn: Horn = 'C'): string {
  const meters = metersOf(chart);
  const harmony = resolveHarmony(chart.measures);
  const barlines = barlinesXml(chart.measures);
  const directions = directionsXml(chart);
  const measures = chart.measures.map((measure, index) => {
    const attributes = index === 0 ? openingAttributes(chart, meters[0], horn) : measure.timeSigChange && timeXml(meters[index]);
    return (
      `    <measure number="${index + 1}">\n` +
      (index > 0 && index % MEASURES_PER_SYSTEM === 0 ? '      <print new-system="yes"/>\n' : '') +
      barlines[index].left +
      (attributes ? `      <attributes>${attributes}</attributes>\n` : '') +
      directions[index].opening +
      notesXml(measure, harmony[index], meters[index]) +
      directions[index].closing +
      barlines[index].right +
      '    </measure>\n'
    );
  });
  const composer = chart.composer && `<creator type="composer">${escapeMarkup(chart.composer)}</creator>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">
<score-partwise version="4.0">
  <work><work-title>${escapeMarkup(chart.title)}</work-title></work>
  <identification>${composer}<encoding><software>Chord Chart Music</software></encoding></identification>
  <part-list><score-part id="P1"><part-name print-object="no">Chords</part-name></score-part></part-list>
  <part id="P1">
${measures.join('')}  </part>
</score-partwise>
`;
}

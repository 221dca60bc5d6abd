import { styleOf } from '@/lib/band/styles';
import { isCompound, quartersPerPulse } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { jumpMeasure } from '@/lib/music/play-order-signs';
import { metersOf } from '@/lib/music/song';
import type { Chart, Measure } from '@/lib/music/song';
import { jumpText } from '../chart-link/instructions';
import { sectionName } from '../lead-sheet/sign-names';
import { escapeMarkup } from '../markup';

function direction(type: string, sound = '', placement = 'above'): string {
  return `      <direction placement="${placement}"><direction-type>${type}</direction-type>${sound && `<sound ${sound}/>`}</direction>\n`;
}

function words(text: string): string {
  return `<words>${escapeMarkup(text)}</words>`;
}

/** The mark counts dotted quarters in compound meters; the sound always counts quarters. */
function tempoXml(tempo: number, meter: Meter): string {
  const unit = `<beat-unit>quarter</beat-unit>${isCompound(meter) ? '<beat-unit-dot/>' : ''}`;
  return direction(`<metronome>${unit}<per-minute>${tempo}</per-minute></metronome>`, `tempo="${tempo * quartersPerPulse(meter)}"`);
}

function openingXml({ sectionMark, segno, coda, texts }: Measure): string {
  return (
    (sectionMark ? direction(`<rehearsal>${sectionName(sectionMark)}</rehearsal>`) : '') +
    (segno ? direction('<segno/>', 'segno="segno"') : '') +
    (coda ? direction('<coda/>', 'coda="coda"') : '') +
    (texts?.map((text) => direction(words(text), '', 'below')).join('') ?? '')
  );
}

function closingXml({ repeatCount, toCoda, fine, end }: Measure): string {
  return (
    (repeatCount ? direction(words(`${repeatCount}x`)) : '') +
    (toCoda ? direction(words('To Coda'), 'tocoda="coda"') : '') +
    (fine ? direction(words('Fine'), 'fine="yes"') : '') +
    (end ? direction(words('END')) : '')
  );
}

/** The marks before and after each measure's notes. A jump stands where it is taken, since notation programs obey it there. */
export function directionsXml(chart: Chart): { opening: string; closing: string }[] {
  const { measures } = chart;
  const meters = metersOf(chart);
  const hasSegno = measures.some(({ segno }) => segno);
  let hasCoda = measures.some(({ coda }) => coda);
  const directions = measures.map((measure, index) => {
    const needsTempo = index === 0 || isCompound(meters[index]) !== isCompound(meters[index - 1]);
    const feel = index === 0 ? direction(words(chart.styleLabel ?? styleOf(chart.styleId).name)) : '';
    return { opening: feel + (needsTempo ? tempoXml(chart.tempo, meters[index]) : '') + openingXml(measure), closing: closingXml(measure) };
  });
  measures.forEach(({ jump }, written) => {
    if (!jump) return;
    const taken = jumpMeasure(measures, written);
    directions[taken].closing += direction(words(jumpText(jump)), jump.from === 'D.S.' && hasSegno ? 'dalsegno="segno"' : 'dacapo="yes"');
    if (jump.to !== 'coda' || hasCoda || taken + 1 === measures.length) return;
    directions[taken + 1].opening += direction('<coda/>', 'coda="coda"');
    hasCoda = true;
  });
  return directions;
}

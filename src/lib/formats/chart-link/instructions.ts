import type { Jump, Measure } from '@/lib/music/song';

export type Instruction = Pick<Measure, 'fine' | 'repeatCount' | 'jump'>;

const COUNT = /^([1-9]\d{0,5}) ?x$/i;
const JUMP = /^D\.? ?([CS])\.? *al +(?:(coda|fine)|([123])(?:st|nd|rd)\.? *end(?:ing)?)\.?$/i;
const ORDINALS = { 1: '1st', 2: '2nd', 3: '3rd' };

/** The sign that a comment's whole text stands for: Fine, a count or a jump. Any other text is display only. */
export function instructionOf(text: string): Instruction | undefined {
  if (/^fine\.?$/i.test(text)) return { fine: true };
  const count = COUNT.exec(text);
  if (count) return { repeatCount: Number(count[1]) };
  const jump = JUMP.exec(text);
  if (!jump) return undefined;
  const to = (jump[2]?.toLowerCase() ?? Number(jump[3])) as Jump['to'];
  return { jump: { from: jump[1].toUpperCase() === 'C' ? 'D.C.' : 'D.S.', to } };
}

export function jumpText({ from, to }: Jump): string {
  return `${from} al ${to === 'coda' ? 'Coda' : to === 'fine' ? 'Fine' : `${ORDINALS[to]} End.`}`;
}

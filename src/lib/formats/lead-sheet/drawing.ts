/** What a mark is for; the screen and the page each choose the colours. `paper` writes on a `sign` fill. */
export type Ink = 'chord' | 'barline' | 'sign' | 'remark' | 'paper';
export type Face = 'hand' | 'clean' | 'signs';

/** Glyphs of one face, from `x` along the baseline `y`. */
export interface Run {
  text: string;
  face: Face;
  x: number;
  y: number;
  size: number;
  /** Width as a share of the natural one. */
  squeeze: number;
  /** The width of a stroke that thickens thin glyphs, as a share of the size. */
  outline: number;
  ink: Ink;
}

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A filled rectangle: also every line and, fully rounded, every dot. */
export interface Box extends Rect {
  radius?: number;
  ink: Ink;
}

/** `y` grows downwards, as on a screen. */
export interface Drawing {
  runs: Run[];
  boxes: Box[];
}

/** A drawing whose bottom left corner is the origin. */
export interface Block extends Drawing {
  width: number;
  height: number;
}

export function joinDrawings(drawings: readonly Drawing[]): Drawing {
  return { runs: drawings.flatMap(({ runs }) => runs), boxes: drawings.flatMap(({ boxes }) => boxes) };
}

export function moveDrawing({ runs, boxes }: Drawing, right: number, down: number): Drawing {
  const move = <T extends Run | Box>(mark: T): T => ({ ...mark, x: mark.x + right, y: mark.y + down });
  return { runs: runs.map(move), boxes: boxes.map(move) };
}

export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

function boxPath({ x, y, width, height, radius = 0 }: Box): string {
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(roundLength);
  const corner = (right: number, below: number) => (r ? `a${r} ${r} 0 0 1 ${right} ${below}` : '');
  const start = `M${roundLength(x + r)} ${roundLength(y)}`;
  return `${start}h${across}${corner(r, r)}v${down}${corner(-r, r)}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}z`;
}

/** One SVG path for each ink, which keeps a row to a few elements. */
export function pathsByInk(boxes: readonly Box[]): [Ink, string][] {
  const paths = new Map<Ink, string>();
  for (const box of boxes) paths.set(box.ink, (paths.get(box.ink) ?? '') + boxPath(box));
  return [...paths];
}

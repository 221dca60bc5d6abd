/** Runs in the page. Lists the symbols whose ink leaves its row or the screen, or runs into another symbol or a line. */
export function findInkFaults(): string[] {
  /** Slanted letters reach a little into each other's bounding boxes without touching. */
  const TOLERANCE = 1.5;
  const pen = document.createElement('canvas').getContext('2d')!;
  const faults: string[] = [];
  const rows = [...document.querySelectorAll<SVGSVGElement>('[data-testid="measure-row"] > svg, .row > svg')];
  if (rows.length === 0) return ['There is no chart'];
  for (const svg of rows) {
    const frame = svg.getBoundingClientRect();
    if (frame.left < 0 || frame.right > innerWidth) faults.push('A row leaves the screen');
    const inks = [...svg.querySelectorAll('text')].map((text) => {
      const { a: squeeze, e: x, f: y } = text.getCTM()!.translate(Number(text.getAttribute('x')), Number(text.getAttribute('y')));
      const { fontSize, fontFamily } = getComputedStyle(text);
      const scale = parseFloat(fontSize) / 100;
      pen.font = `100px ${fontFamily}`;
      const ink = pen.measureText(text.textContent);
      return {
        name: text.textContent,
        left: x - ink.actualBoundingBoxLeft * scale * squeeze,
        right: x + ink.actualBoundingBoxRight * scale * squeeze,
        top: y - ink.actualBoundingBoxAscent * scale,
        bottom: y + ink.actualBoundingBoxDescent * scale,
      };
    });
    const paths = [...svg.querySelectorAll('path')].map((path) => path.getAttribute('d')).join('');
    const lines = [...paths.matchAll(/M([\d.-]+) ([\d.-]+)h([\d.]+)v([\d.]+)/g)].map((match) => {
      const [left, top, width, height] = match.slice(1).map(Number);
      return { name: 'a line', left, top, right: left + width, bottom: top + height };
    });
    inks.forEach((ink, index) => {
      if (Math.min(ink.left, ink.top, frame.width - ink.right, frame.height - ink.bottom) < -0.5) faults.push(`${ink.name} is cut`);
      const straddlesBarline = ink.name === '\ue501';
      for (const other of [...inks.slice(index + 1), ...(straddlesBarline ? [] : lines)]) {
        const across = Math.min(ink.right, other.right) - Math.max(ink.left, other.left);
        const down = Math.min(ink.bottom, other.bottom) - Math.max(ink.top, other.top);
        if (Math.min(across, down) > (other.name === 'a line' ? 0.25 : TOLERANCE)) faults.push(`${ink.name} meets ${other.name}`);
      }
    });
  }
  return faults;
}

const ESCAPE = /%[\dA-F]{2}/i;
const CHART_CONTENT = /\||%7C|=1r34LbKcu7|===/i;
const LINK_WORD = /^[\w%=.,*()'!~/+&;#:?-]+$/;
/** Mail programs wrap well before this. */
const WIDEST_WRAP = 1000;
/** In a text, a page or a JSON string. A page's source often breaks its line after the tag too. */
const LINE_BREAK = /<br ?\/?>(?:\r?\n)?|\r\n|[\r\n]|(?:\\r)?\\n/i;
const QUOTE_MARKS = /^(?:[>|\s]|&gt;)*/;

function firstWord(line: string): string {
  const end = line.search(/\s/);
  return end < 0 ? line : line.slice(0, end);
}

/** Raw spaces belong to a hand-written link, but end an encoded one. */
function isHandWritten(line: string): boolean {
  const word = firstWord(line);
  const rest = line.slice(word.length).trim();
  return rest !== '' && (!ESCAPE.test(word) || CHART_CONTENT.test(rest));
}

/** A word that has nothing of a link in it still continues one whose last line was filled to the margin. */
function joinEncoded(lines: string[], firstIndent: number): string {
  const words = [firstWord(lines[0])];
  let kept = 1;
  let width = firstIndent + words[0].length;
  let isLineFull = width <= 80;
  for (let index = 1; index < lines.length && lines[index - 1].trim() === words[index - 1]; index++) {
    const word = firstWord(lines[index].trimStart());
    const isLinkText = ESCAPE.test(word) || (word.includes('=') && LINK_WORD.test(word));
    if (!word || /^https?:/i.test(word) || (!isLinkText && !LINK_WORD.test(word.replace(/[>\]]$/, '')))) break;
    words.push(word);
    const endsInEscape = /%[\dA-F]?$/i.test(words[index - 1].slice(-2));
    if (isLinkText || (kept === index && (endsInEscape || (isLineFull && word === lines[index].trim())))) kept = index + 1;
    width = index === 1 ? word.length : Math.max(width, word.length);
    isLineFull = isLinkText && word.length >= Math.max(width, words[0].length) && word.length < WIDEST_WRAP;
  }
  return words.slice(0, kept).join('');
}

/** Wrapping at a fixed width loses nothing; wrapping between words takes a space. */
function joinHandWritten(lines: string[], firstIndent: number): string {
  let count = 1;
  for (; count < lines.length; count++) {
    const line = lines[count];
    const isClosed = /Z ?(=[^=]*)?$/.test(lines[count - 1].trimEnd().slice(-200));
    const closes = /[Z\]}] ?(=[^=]*)?$/.test(line.trimEnd().slice(-200));
    if (!/=.*=/.test(line.slice(0, WIDEST_WRAP)) && (isClosed || !(closes || line.includes('|')))) break;
  }
  const isFull = (line: string): boolean => line.length === firstIndent + lines[0].length;
  const isFixedWidth = count > 2 && lines.slice(1, count - 1).every(isFull);
  if (isFixedWidth && isFull(lines[count - 1])) count++;
  return lines.slice(0, count).reduce((link, line, index) => link + (isFixedWidth || lines[index - 1].endsWith(' ') ? '' : ' ') + line);
}

/**
 * The link at the start of `text`, put together again where a mail program has wrapped and quoted it.
 * `before` is what stands before it.
 */
export function unwrapLink(text: string, before: string): string {
  const lead = (before.split(LINE_BREAK).pop() ?? '').replace(/^.*<(?:div|p|pre)\b[^>]*>/i, '');
  const quoteMarks = QUOTE_MARKS.exec(lead)?.[0] ?? '';
  const lines = text.split(LINE_BREAK).map((line, index) => {
    if (index === 0) return line;
    if (line.startsWith(quoteMarks)) return line.slice(quoteMarks.length);
    // Only the first line of an attribute need be indented.
    return /href=["']/i.test(lead) ? line : '';
  });
  const indent = lead.length - quoteMarks.length;
  return isHandWritten(lines[0]) ? joinHandWritten(lines, indent) : joinEncoded(lines, indent);
}

import { decodeHTMLStrict } from 'entities/decode';

import { unwrapLink } from './unwrap';

const SCHEME = /(?:irealb(?:ook)?|chordchart)(?::|%3A|&#58;|&#x3A;|&colon;)(?:\\?\/|%2F|&#47;|&#x2F;|&sol;){2}/gi;
const LONGEST_LEAD = 200;
/** A forum shows a long link shortened to about this. */
const LONGEST_LABEL = 200;

/** What ends a link, by what opens it. An apostrophe or a bracket inside a link is data. */
const CLOSERS: [opener: RegExp, closer: RegExp][] = [
  [/'$/, /'(?=\s*\/?>|\s+[\w-]+=["']|[.,;)]*(?:\s*$|\s[^=|%]*$))/m],
  [/&quot;$/, /&quot;/],
  [/[“„]$/, /[”“]/],
  [/`$/, /`/],
  [/\($/, /\)(?=[.,;:!?]*(?:\s|$))(?![^\n]{0,80}[=|])/],
  [/<$/, />(?=[.,;:!?]*(?:\s|$))(?![^\n]{0,80}[=|])/],
  [/&lt;$/, /&gt;(?=[.,;:!?]*(?:\s|<|$))/],
  [/\[(?:url=)?$/i, /\](?![^\n]{0,80}[=|])/],
  [/href=$/i, /[\s>]/],
];
const ANY_CLOSER = /\\?"|<\/[a-z]{1,10}\d?>|<(?:p|div)>|\[\/(?:url|code)\]/i;

function upTo(text: string, closer: RegExp): string {
  const end = text.search(closer);
  return end < 0 ? text : text.slice(0, end);
}

/** Bytes that are no UTF-8 are taken as Latin-1, and a `%` that starts no escape is a percent sign. */
function percentDecode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text.replace(/%[0-7][\dA-F]|%[C-F][\dA-F](?:%[89AB][\dA-F]){0,3}/gi, (escapes) => {
      try {
        return decodeURIComponent(escapes);
      } catch {
        return unescape(escapes);
      }
    });
  }
}

function decodeBody(raw: string): string {
  const unescaped = raw.replace(/\\(?:\/|u[\dA-F]{4})/gi, (escape) => JSON.parse(`"${escape.toLowerCase()}"`));
  const body = percentDecode(decodeHTMLStrict(unescaped));
  // Mail filters and redirects encode a link a second time.
  return !body.includes('=') || /(?:%[\dA-F]{2}[^%]{0,8}){4}/.test(body.slice(0, 400)) ? percentDecode(body) : body;
}

/** The body of the link that starts `text`. `before` is what comes before its scheme. */
function bodyOf(text: string, before: string, scheme: string): string {
  const closer = CLOSERS.find(([opener]) => opener.test(before.slice(-8)))?.[1];
  const enclosed = upTo(text, ANY_CLOSER);
  const lead = before.slice(Math.max(before.lastIndexOf('\n'), before.lastIndexOf('\r')) + 1) + scheme;
  const link = unwrapLink((closer ? upTo(enclosed, closer) : enclosed).replace(/<wbr ?\/?>|\u00ad|\u200b/gi, ''), lead);
  return decodeBody(link.slice(0, -8) + link.slice(-8).replace(/[.,;]$|<[a-z]+$/i, ''));
}

/** Undoes what saving does to a whole text: the zero bytes of UTF-16, and a saved mail's quoted-printable. */
function asTyped(text: string): string {
  const plain = text.replaceAll('\0', '');
  if (!/^Content-Transfer-Encoding: *quoted-printable/im.test(plain)) return plain;
  return plain.replace(/=\r?\n/g, '').replace(/=([\dA-F]{2})/g, (_, hex: string) => (hex < '80' ? unescape(`%${hex}`) : `%${hex}`));
}

/** An encoded scheme in the middle of a link is part of a title. */
function* schemesIn(text: string): Generator<RegExpExecArray, undefined> {
  let previousAt: number | undefined;
  for (const match of text.matchAll(SCHEME)) {
    if (previousAt === undefined || !match[0].includes('%') || /[\s"]/.test(text.slice(previousAt, match.index))) yield match;
    previousAt = match.index;
  }
}

/** A page often shows a link's address, whole or shortened, as the text to tap. */
function isLabelOf(link: string | undefined, body: string, before: string): boolean {
  if (link === undefined || !/(?:[>\]]|\]\()$/.test(before.slice(-2))) return false;
  return body === link || (body.length < LONGEST_LABEL && /\.\.|…/.test(body) && link.startsWith(body.slice(0, 4)));
}

/** The decoded body of each chart link in a text, a mail or a page. */
export function* findLinks(source: string): Generator<string> {
  const text = asTyped(source);
  const schemes = schemesIn(text);
  let previous: string | undefined;
  for (let match = schemes.next().value; match; ) {
    const next = schemes.next().value;
    const rest = text.slice(match.index + match[0].length, next?.index);
    const before = text.slice(Math.max(0, match.index - LONGEST_LEAD), match.index);
    const body = /=|%(?:25)?3D|&#|\n./i.test(rest) ? bodyOf(rest, before, match[0]) : '';
    if (body.includes('=') && !isLabelOf(previous, body, before)) yield (previous = body);
    match = next;
  }
}

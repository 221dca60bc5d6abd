import { decodeHTMLStrict } from 'entities/decode';

import { asTyped } from './saved-text';
import { unwrapLink } from './unwrap';

const SCHEME = /(?:irealb(?:ook)?|chordchart)(?::|%3A|&#58;|&#x3A;|&colon;)(?:\\?\/|%2F|&#47;|&#x2F;|&sol;){2}/gi;
const LONGEST_LEAD = 200;
/** A forum shows a long link shortened to about this. */
const LONGEST_LABEL = 200;

/** What ends a link, by what opens it. An apostrophe or a bracket inside a link is data. */
const CLOSERS: [opener: RegExp, closer: RegExp][] = [
  [/'$/, /'(?= ?\/?>|\]|\s[\w-]{1,20}=["']|[.,;)]{0,3}(?:$|\s[^=|%\n]{0,200}$))/m],
  [/&quot;$/, /&quot;/],
  [/[“„]$/, /[”“]/],
  [/«\s?$/, /\s?»/],
  [/`$/, /`/],
  [/\($/, /\)(?=[.,;:!?]{0,3}(?:\s|$))(?![^\n]{0,80}[=|])/],
  [/<$/, />(?=[.,;:!?]{0,3}(?:\s|$))(?![^\n]{0,80}[=|])/],
  [/&lt;$/, /&gt;(?=[.,;:!?]{0,3}(?:\s|<|$))/],
  [/\[(?:url=)?$/i, /\](?![^\n]{0,80}[=|])/],
  [/href=$/i, /[\s>]/],
];
const ANY_CLOSER = /\\?"|<\/[a-z]{1,10}\d?>|<p>|\[\/(?:url|code|quote|[biu])\]/i;
/** Mail programs put each line in a `<div>`. One with a class or a style is another part of a page. */
const NEXT_DIV = /(?:<\/div>\s{0,20})?<div(?: dir="\w{3,4}"| class="")?>/gi;
/** A chat's `<link|label>`. A link that has barlines of its own is not encoded as far as the first one. */
const CHAT_LINK = /^([\w%=.,*()'!~/+&;#:?-]+)\|[^|=<>\n]{1,200}>/;
const INVISIBLE = /<wbr ?\/?>|[\u00ad\u200b\u200e\u200f]/gi;
/** A playlist's name may end in these too, so they are dropped only from a link in running text. */
const SENTENCE_END = /[.,;:!?…*’]{1,4}$/;
const LINE_END = /(?:\.{2,4}|[.,;:?…])$/;
/** Emoji typed straight after a link. One that follows a raw space is part of a name, as are ♭, ♮ and ♯. */
const STUCK_EMOJI = /( )?(?:[\u2600-\u266c\u2670-\u27bf\u2b50\u200d\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff]){1,16}$/;
/** Ends a link that a redirect carries, encoded, in its own address. */
const NEXT_PARAMETER = /&(?:amp;)?\w+=/;

const TRAIL = '%[89AB][0-9A-F]';
const UTF8_CHARACTER = [
  '%[0-7][0-9A-F]',
  `%(?:C[2-9A-F]|D[0-9A-F])${TRAIL}`,
  `%(?!E0%[89]|ED%[AB])E[0-9A-F]${TRAIL}${TRAIL}`,
  `%(?!F0%8|F4%[9AB])F[0-4]${TRAIL}${TRAIL}${TRAIL}`,
].join('|');
const UTF8_OR_LATIN1 = new RegExp(`(${UTF8_CHARACTER})|%[C-F][0-9A-F]`, 'gi');
/** Ends between characters. Mending a long link in one go takes many times its size in memory. */
const STRETCH = /[^]{1,4096}[^%]*(?:%[89AB][^%]*){0,3}/gi;

function upTo(text: string, closer: RegExp): string {
  const end = text.search(closer);
  return end < 0 ? text : text.slice(0, end);
}

/** Bytes that are no UTF-8 are taken as Latin-1, and a `%` that starts no escape is a percent sign. */
function decodeLeniently(text: string): string {
  return text.replace(UTF8_OR_LATIN1, (escapes, utf8) => (utf8 ? decodeURIComponent(escapes) : unescape(escapes)));
}

function percentDecode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text.replace(STRETCH, decodeLeniently);
  }
}

function decodeJsonAndHtml(raw: string): string {
  return decodeHTMLStrict(raw.replace(/\\(?:\/|u[\dA-F]{4})/gi, (escape) => JSON.parse(`"${escape.toLowerCase()}"`)));
}

/** Mail filters and redirects encode a link a second time. */
function decodeEscapes(raw: string): string {
  const body = percentDecode(raw);
  return !body.includes('=') || /(?:%[\dA-F]{2}[^%]{0,8}){4}/.test(body.slice(0, 400)) ? percentDecode(body) : body;
}

/** The text up to whatever closes the link that starts it. */
function enclosedPart(text: string, lead: string, scheme: string): string {
  const chatLink = lead.endsWith('<') ? CHAT_LINK.exec(text)?.[1] : undefined;
  if (chatLink?.includes('%')) return chatLink;
  const closer = CLOSERS.find(([opener]) => opener.test(lead))?.[1];
  const lines = (scheme.includes('%') ? upTo(text, NEXT_PARAMETER) : text).replace(NEXT_DIV, '\n');
  const enclosed = upTo(lines, ANY_CLOSER);
  return closer ? upTo(enclosed, closer) : enclosed;
}

/** Drops what the writer typed straight after a link. After a tag, dots stay: they mark a shortened label. */
function withoutEnding(link: string, lead: string): string {
  if (/(?:[^\s>|] +|[*‘])$/.test(lead)) return withoutEmoji(link).replace(SENTENCE_END, '');
  if (/(?:^|\s)$/.test(lead)) return withoutEmoji(link).replace(LINE_END, '');
  return link.replace(/[.,;:?]$/, '');
}

function withoutEmoji(link: string): string {
  return link.replace(STUCK_EMOJI, (emoji, space) => (space ? emoji : ''));
}

/** The body of the link that starts `text`. `before` is what comes before its scheme. */
function bodyOf(text: string, before: string, scheme: string): string {
  if (/^[\w%=-]*$/.test(text.trimEnd())) return decodeEscapes(text.trimEnd());
  const lead = before.slice(-8);
  const visible = enclosedPart(text, lead, scheme).replace(INVISIBLE, '').replaceAll('&nbsp;', ' ');
  const link = decodeJsonAndHtml(unwrapLink(visible, before + scheme));
  return decodeEscapes(withoutEnding(link, lead).replace(/<[a-z]{1,6}$/i, ''));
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
    const body = /=|%(?:25)?3D|&#|\\u003D|\n./i.test(rest) ? bodyOf(rest, before, match[0]) : '';
    if (body.includes('=') && !isLabelOf(previous, body, before)) yield (previous = body);
    match = next;
  }
}

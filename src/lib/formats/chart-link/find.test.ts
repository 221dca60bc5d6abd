import { chartOf } from '@test/support/links';

import { findLinks } from './find';
import { readChartLinks } from './read';
import { writeChartLink } from './write';

const CHARTS = ["Ain't (Café) & Co", 'Two'].map((title) => chartOf('{*AC^7 A7 |D-7 G7 |E-7 A7<Solos> |D-7 G7 }[*BF^7   |F-6   |E-7 A7 |D-7 G7 Z', { title }));
const LINK = writeChartLink(CHARTS, 'Friday Set (2)');
const LOOSE = LINK.replace(/%2[6-9]/g, decodeURIComponent);
const BY_HAND = "irealbook://Ain't Home=Nobody Ann=Pop=C=n=[T44C   |F <a tempo>  |G7   |C A7 |D-7 G7 |E-7 A7 |D-7 G7 |C F |C   Z=Friday Set";

const wrapped = (text, width, lineBreak = '\n') => text.match(new RegExp(`.{1,${width}}`, 'g')).join(lineBreak);
const quoted = (text, marks) => text.replace(/^/gm, marks);
const entities = (text) => text.replace(/&/g, '&amp;').replace(/'/g, '&#39;').replace(/=/g, '&#x3D;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

const ANY_LINK = {
  'on a line of a mail': (link) => `Hi,\r\n\r\n${link}\r\nThanks\r\nAnn`,
  'in quotes': (link) => `Try "${link}" tonight`,
  'in curly quotes': (link) => `Try “${link}” tonight`,
  'in an href': (link) => `<p><a href="${entities(link)}">Songs</a></p>`,
  'in a single-quoted href': (link) => `<a href='${link}' class='x'>Songs</a>`,
  'as the text of its own href': (link) => `<a href="${entities(link)}">${entities(link)}</a>`,
  'beside its shortened label': (link) => `<a href="${entities(link)}">${link.slice(0, 44)}...${link.slice(-8)}</a>`,
  'beside a label that trails off': (link) => `<a href="${entities(link)}">${link.slice(0, 60)}...</a>`,
  'in a div before another part of the page': (link) => `<div>${entities(link)}</div><div class="likes">likes=3</div>`,
  'in a div before the next line of a mail': (link) => `<div dir="ltr">${entities(link)}<div>Thanks</div><div>Ann</div></div>`,
  'with an emoji stuck to it': (link) => `${link}🎷👍🏽`,
  'with an emoji at the end of its sentence': (link) => `Try ${link}!❤️`,
  'trailing off on its own line': (link) => `Hi,\n${link}...\nAnn`,
  'in forum code': (link) => `[url=${link}]Songs[/url]`,
  'in quoted forum code': (link) => `[URL='${link}']Songs[/URL]`,
  'in a quoted post': (link) => `[QUOTE]${link}[/QUOTE]`,
  'in guillemets': (link) => `Voici « ${link} » pour vendredi`,
  'in bold': (link) => `**${link}**`,
  'at the end of a question': (link) => `Is it this one: ${link}?!`,
  'between direction marks': (link) => `\u200e${link}\u200e`,
  'in an indented href that runs over lines': (link) => `  <a href="${link.replace(/(=Nobody )|(=Pop|%20)/, '$&\n')}">Songs</a>`,
  'on a line of a JSON string': (link) => JSON.stringify(`Hi\n${link}\n\nAnn`).replaceAll('=', '\\u003d'),
  'in Markdown': (link) => `See [songs](${link}).`,
  'in angle brackets': (link) => `See <${link}>.`,
  'in JSON': (link) => JSON.stringify({ html: `<a href="${link}">` }).replaceAll('/', '\\/'),
  'with its scheme in capitals': (link) => link.replace(/^\w+/, (scheme) => scheme.toUpperCase()),
  "under the app's own scheme": (link) => link.replace(/^\w+/, 'chordchart'),
  'encoded again by a redirect': (link) => encodeURIComponent(link),
  "among a redirect's parameters": (link) => `https://mail.example/url?q=${encodeURIComponent(link)}&source=mail&at=17`,
  'in a saved mail in base64': (link) =>
    `Content-Transfer-Encoding: base64\r\nContent-Type: text/plain\r\n\r\n${wrapped(Buffer.from(`Voilà:\r\n${link}\r\n`).toString('base64'), 76, '\r\n')}\r\n\r\n--end--\r\n`,
  'in a UTF-16 file': (link) => Buffer.from(`\ufeff${link}\r\n`, 'utf16le').toString(),
  'in a saved mail': (link) =>
    `Content-Transfer-Encoding: quoted-printable\r\n\r\n${wrapped(link, 60).replaceAll('=', '=3D').replaceAll('\n', '=\r\n')}\r\n`,
};

describe.each([['an encoded link', LINK], ['a loosely encoded link', LOOSE], ['a hand-written link', BY_HAND]])('%s', (_, link) => {
  test.each(Object.entries(ANY_LINK))('reads the same %s', (__, dress) => {
    expect(readChartLinks(link).songs).not.toHaveLength(0);
    expect(readChartLinks(dress(link))).toEqual(readChartLinks(link));
  });
});

test('an encoded link ends before the rest of its sentence', () => {
  expect(readChartLinks(`Here is ${LINK}, have fun = practise`)).toEqual(readChartLinks(LINK));
  expect(readChartLinks(`<p>Here&nbsp;${LINK}&nbsp;enjoy</p>`)).toEqual(readChartLinks(LINK));
});

test("a chat's label is no part of an encoded link, and a last bar is no label", () => {
  expect(readChartLinks(`Ann: <${LOOSE}|the set> for Friday`)).toEqual(readChartLinks(LINK));
  expect(readChartLinks('<irealbook://Two%20Bars=A=Pop=C=n=[C|G7Z>').songs[0].chart.measures).toHaveLength(2);
});

test.each(['Gig 🎷', 'In B♭'])("the playlist's name %s keeps its last sign", (name) => {
  for (const text of [writeChartLink(CHARTS, name), BY_HAND.replace('Friday Set', name)]) expect(readChartLinks(text).playlistName).toBe(name);
});

test("a playlist's name keeps its own exclamation mark", () => {
  const link = writeChartLink(CHARTS, 'Go!');
  const loose = link.replace('%21', '!');
  for (const text of [loose, `<a href="${loose}">Set</a>`, `Here: ${link}!`]) expect(readChartLinks(text).playlistName).toBe('Go!');
});

test.each([
  ['plainly', (text) => text],
  ['quoted twice', (text) => quoted(text, '> > ')],
  ['quoted with bars', (text) => quoted(text, '| ')],
  ['with a div for each line', (text) => text.replace(/^.*$/gm, (line) => `<div dir="auto">${line || '<br>'}</div>`)],
  ['indented', (text) => quoted(text, '    ')],
  ['with Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['in a page', (text) => text.replaceAll('\n', '<br>')],
  ['in a forum post', (text) => `<div class="post">${text.replaceAll('\n', '<br />\r\n')}</div>`],
  ['quoted in a page', (text) => `<div>${quoted(text, '&gt; ').replaceAll('\n', '<br>')}</div>`],
])('a link wrapped at any width reads the same %s', (_, dress) => {
  for (let width = 30; width <= 120; width++) {
    for (const lead of ['', 'Play this: ']) {
      const mail = dress(`Hi,\n${wrapped(lead + LOOSE, width)}\n\nThanks\nAnn`);
      expect({ width, ...readChartLinks(mail) }).toEqual({ width, ...readChartLinks(LINK) });
    }
  }
});

test.each([
  ['between words', BY_HAND.replace('A7 |D', 'A7\n|D').replace('Nobody Ann', 'Nobody\nAnn')],
  ['at a fixed width', wrapped(BY_HAND, 40)],
])('a hand-written link wrapped %s reads the same', (_, text) => {
  expect(readChartLinks(quoted(`${text}\nSee you`, '> '))).toEqual(readChartLinks(BY_HAND));
});

test('a page may hold several links, and words that only look like one', () => {
  const page = `Links start with irealb:// or irealbook://.\n<a href="irealb://search?Two">Find</a> ${LINK} and\n${BY_HAND}`;
  expect(readChartLinks(page)).toMatchObject({ songs: [{ index: 0 }, { index: 1 }, { index: 2 }], skipped: [] });
});

test('a stray percent sign and Latin-1 escapes stay letters', () => {
  expect(readChartLinks('irealbook://100%%20Caf%E9=A=Pop=C=n=%5BCZ').songs[0].chart.title).toBe('100% Café');
});

test('a long link with a stray percent sign keeps every letter, wherever it falls', () => {
  const letters = 'é♭🎷 '.repeat(400);
  for (let shift = 0; shift < 30; shift++) {
    const head = `100%${'x'.repeat(shift)}=`;
    expect([...findLinks(`irealb://${head}${encodeURIComponent(letters)}`)]).toEqual([head + letters]);
  }
});

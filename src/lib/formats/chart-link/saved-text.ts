const QUOTED_PRINTABLE = /^Content-Transfer-Encoding: *quoted-printable/im;
/** The last headers of a mail's part, a blank line, and its lines of base64. */
const BASE64_PART = /^Content-Transfer-Encoding: *base64\r?\n(?:[^\r\n]{1,200}\r?\n){0,10}\r?\n([A-Z\d+/\r\n]+={0,2})$/gim;

/** Bytes past ASCII become escapes, which are decoded with the rest of the link. */
function byteAsText(hex: string): string {
  return hex < '80' ? unescape(`%${hex}`) : `%${hex}`;
}

function fromQuotedPrintable(text: string): string {
  return text.replace(/=\r?\n/g, '').replace(/=([\dA-F]{2})/g, (_, hex: string) => byteAsText(hex));
}

/** A part that was cut short gives what it holds. A photo or a sound, known by its control bytes, gives nothing. */
function fromBase64(lines: string): string {
  const letters = lines.replace(/[\s=]+/g, '');
  const bytes = atob(letters.length % 4 === 1 ? letters.slice(0, -1) : letters);
  return bytes.includes('\x01') ? '' : bytes.replace(/[\x80-\xff]/g, escape);
}

/** A stretch at a time: replacing millions of zeros at once takes many times the text's size in memory. */
function withoutZeros(text: string): string {
  return text.replace(/\0[^]{0,4096}/g, (stretch) => stretch.split('\0').join(''));
}

/** Undoes what saving does to a whole text: the zero bytes of UTF-16, and a saved mail's encodings. */
export function asTyped(text: string): string {
  const plain = text.includes('\0') ? withoutZeros(text) : text;
  const parts: string[] = [];
  const rest = plain.replace(BASE64_PART, (_, lines: string) => {
    parts.push(fromBase64(lines));
    return '';
  });
  return [QUOTED_PRINTABLE.test(rest) ? fromQuotedPrintable(rest) : rest, ...parts].join('\n\n');
}

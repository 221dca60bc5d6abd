/** At 4 bytes a character this stays inside the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;
/** Controls, marks that reverse the text, halves of surrogate pairs, and what means something in a path or an address. */
const UNSAFE = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff<>:"/\\|?*%#^[\]{}`]/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A name that every system accepts and that can never be read as a path or an address. */
export function safeFileName(title: string, extension: string): string {
  const plain = title.replace(UNSAFE, ' ').replace(/\.{2,}/g, ' ');
  const stem = [...plain.replace(/\s+/g, ' ')].slice(0, MAX_CHARACTERS).join('').replace(/^[. ]+|[. ]+$/g, '');
  return `${RESERVED_ON_WINDOWS.test(stem) ? '_' : ''}${stem || 'Untitled'}.${extension}`;
}

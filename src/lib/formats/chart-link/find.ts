/** The decoded body of each chart link in a text. */
export function findLinks(text: string): string[] {
  return [...text.matchAll(/(?:irealb(?:ook)?|chordchart):\/\/([^"\r\n]*)/gi)].map((match) => {
    try {
      return decodeURIComponent(match[1]);
    } catch {
      return match[1];
    }
  });
}

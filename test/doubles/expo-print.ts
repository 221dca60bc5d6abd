import { disk } from './expo-file-system';

/** The "PDF" is the page's own text, so that a test can read what would have been drawn. */
export async function printToFileAsync({ html }) {
  const uri = 'file:///cache/Print/page.pdf';
  disk.files.set(uri, Buffer.from(html));
  return { uri, numberOfPages: 1 };
}

export const printAsync = jest.fn(async () => undefined);

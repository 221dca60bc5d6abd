import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/lib/formats/printed-page';

import { shareFile } from './sharing';

const PAGE_SETUP = {
  // iOS takes its margins from here, Android from the page's own style sheet.
  margins: { top: PAGE_MARGIN_POINTS, right: PAGE_MARGIN_POINTS, bottom: PAGE_MARGIN_POINTS, left: PAGE_MARGIN_POINTS },
  // Android would otherwise enlarge the page's text by the user's font size setting.
  textZoom: 100,
};

/** The printing view cannot reach the app's files, so a page carries its fonts inside it. */
export async function assetAsBase64(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, ...PAGE_SETUP });
  } catch (error) {
    // iOS reports closing the print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePageAsPdf(html: string, title: string): Promise<void> {
  const pdf = new File((await printToFileAsync({ html, ...PAGE_SETUP })).uri);
  const bytes = await pdf.bytes().finally(() => pdf.delete());
  await shareFile({ title, extension: 'pdf', mimeType: 'application/pdf' }, (write) => write(bytes));
}

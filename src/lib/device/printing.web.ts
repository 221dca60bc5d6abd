import { Asset } from 'expo-asset';

const FRAME_ID = 'print-frame';

export async function assetAsBase64(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error('The chord font could not be loaded for printing.');
  return btoa(Array.from(new Uint8Array(await response.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(''));
}

/** The frame stays until the next print, since some browsers return from `print` while they still read it. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.all(Array.from(frame.contentDocument?.fonts ?? [], (font) => font.load()));
  frame.contentWindow?.print();
}

/** A browser makes PDFs only through its print dialog. */
export function sharePageAsPdf(html: string, _title: string): Promise<void> {
  return printPage(html);
}

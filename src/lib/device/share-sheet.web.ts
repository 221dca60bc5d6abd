export async function offerFile(uri: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export async function offerText(text: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

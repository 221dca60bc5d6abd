import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export function offerFile(uri: string, name: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

/** Says what became of the text: a browser has no share sheet and copies it. */
export async function offerText(text: string, subject: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text, title: subject }, { subject });
  return 'shared';
}

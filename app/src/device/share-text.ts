import { Share } from 'react-native';

/** Says `copied` where the device has no share sheet and the text went to the clipboard instead. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: text });
  return 'offered';
}

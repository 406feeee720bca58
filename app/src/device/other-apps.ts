import { Linking } from 'react-native';

/** Chrome's way to name an Android app: `intent://3ds#Intent;scheme=mabanque;S.browser_fallback_url=…;end`. */
const INTENT = /^intent:(.*?)#Intent;(.*);end;?$/i;
const INSIDE_THE_DEVICE = /^(about|blob|content|data|file|javascript):/i;

/** What to try, in order. React Native opens plain addresses only. */
function addressesIn(link: string): string[] {
  const [, address = '', fields] = INTENT.exec(link) ?? [];
  if (fields === undefined) return [link];
  const intent = new URLSearchParams(fields.replaceAll(';', '&'));
  const scheme = intent.get('scheme');
  return [scheme ? `${scheme}:${address}` : address, intent.get('S.browser_fallback_url') ?? ''];
}

/** Hands a web page's link to the app that it is meant for, and says whether there was one. */
export async function openInOtherApp(link: string): Promise<boolean> {
  for (const address of addressesIn(link).filter((each) => each && !INSIDE_THE_DEVICE.test(each))) {
    const isOpened = await Linking.openURL(address).then(
      () => true,
      () => false,
    );
    if (isOpened) return true;
  }
  return false;
}

// What the app hands to the system, which says nothing by itself when it cannot take it.
import { otherAppsText } from '@butcher/core/locales/common/other-apps';
import type { Language } from '@butcher/core/locales/text';
import type { Html } from '@butcher/core/rules/html';
import { Linking } from 'react-native';
import { printHtml } from '../device/print';
import { showToast } from './toasts';

export const printPage = (page: Html, language: Language): Promise<void> =>
  printHtml(page).catch(() => showToast(otherAppsText[language].notPrinted));

/** A counter's tablet often has no mail app and no telephone. */
export function openLink(url: string, language: Language): void {
  const address = url.replace(/^(mailto|tel):/, '');
  Linking.openURL(url).catch(() => showToast(otherAppsText[language].cannotOpen(address)));
}

export const dial = (phone: string, language: Language): void =>
  openLink(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`, language);

import type { FileReading } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { getDocumentAsync } from 'expo-document-picker';
import { call } from '../../../api/call';
import { base64Of } from '../../../device/document-contents';

/** Null if the person chose no file. */
export async function choosePriceList(shopId: string): Promise<(FileReading & { name: string }) | null> {
  // Of any type: phones disagree on what a CSV file is, and the server names a wrong format.
  const [file] = (await getDocumentAsync()).assets ?? [];
  if (!file) return null;
  const { name, size = 0 } = file;
  if (size > PRICE_LIST_LIMITS.bytes) return { name, refusal: { cause: 'too_large' } };
  return { name, ...(await call('read_price_list', { shopId, base64: await base64Of(file) })) };
}

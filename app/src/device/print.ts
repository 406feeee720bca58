import { printAsync } from 'expo-print';
import type { Html } from './html';

/** Opens the system's print dialog on a whole document. */
export async function printHtml({ markup }: Html): Promise<void> {
  try {
    await printAsync({ html: markup });
  } catch (error) {
    // iOS rejects when the person closes the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

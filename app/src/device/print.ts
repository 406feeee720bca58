import type { Html } from '@butcher/core/rules/html';
import { printAsync } from 'expo-print';

/** iOS lays the pages out before it knows the printer, by default on US Letter with no margin. */
const A4_POINTS = { width: 595, height: 842, margins: { top: 22, right: 22, bottom: 22, left: 22 } };

/** Opens the system's print dialog on a whole document. */
export async function printHtml({ markup }: Html): Promise<void> {
  try {
    await printAsync({ html: markup, ...A4_POINTS });
  } catch (error) {
    // iOS rejects when the person closes the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

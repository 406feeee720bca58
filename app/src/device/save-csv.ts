import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A phone hands the file to its share sheet: to Files, to a mail for the accountant, or to Excel. */
export async function saveCsv(fileName: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

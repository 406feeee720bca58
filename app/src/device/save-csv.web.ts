/** Safari reads the address only once the person has allowed the download. */
const KEPT_FOR_MS = 60_000;

export function saveCsv(fileName: string, csv: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR_MS);
  return Promise.resolve();
}

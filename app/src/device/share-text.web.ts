export async function shareText(text: string): Promise<'offered' | 'copied'> {
  const { clipboard } = navigator;
  if ('share' in navigator) {
    // It rejects when the person closes the sheet.
    await navigator.share({ text }).catch(() => undefined);
    return 'offered';
  }
  await clipboard.writeText(text);
  return 'copied';
}

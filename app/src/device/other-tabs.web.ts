export function onStoredElsewhere(key: string, listener: (isRemoved: boolean) => void): void {
  addEventListener('storage', (event) => {
    if (event.key === key) listener(event.newValue === null);
  });
}

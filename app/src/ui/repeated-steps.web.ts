/**
 * React Navigation cannot take back a step of history that was made before a reload. Once its search, sheet or
 * screen has gone, that step repeats the one before it, and Back would seem to do nothing. This steps back off it.
 */
export function leaveRepeatedSteps(): void {
  // An older browser does not tell what its steps are.
  if (!('navigation' in window)) return;
  const fromBeforeLoad = new Set(navigation.entries().map(({ key }) => key));

  function repeatedStep(): NavigationHistoryEntry | undefined {
    const current = navigation.currentEntry;
    if (!current || !fromBeforeLoad.has(current.key)) return;
    const previous = navigation.entries()[current.index - 1];
    return previous?.sameDocument && previous.url === current.url ? previous : undefined;
  }

  // React Navigation replaces the step as it starts, and whenever it has caught up with it.
  navigation.addEventListener('currententrychange', ({ navigationType }) => {
    const step = navigationType === 'replace' && repeatedStep();
    if (step) navigation.traverseTo(step.key, { info: 'repeated' }).committed?.catch(() => undefined);
  });
  // Stepping back takes a moment. A screen that has opened meanwhile, such as a new order's, must stay.
  navigation.addEventListener('navigate', (event) => {
    if (event.info === 'repeated' && !repeatedStep()) event.preventDefault();
  });
}

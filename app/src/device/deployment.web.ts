const scriptsOf = (page: Document): string =>
  Array.from(page.querySelectorAll('script[defer][src^="/"]'), (script) => script.getAttribute('src')).join();

// Read before any screen adds its own. Their names hold a hash of their content.
const OWN_SCRIPTS = scriptsOf(document);

/** Whether the server now has another build than the one that this tab runs. */
export async function isReplacedOnServer(): Promise<boolean> {
  try {
    const response = await fetch('/', { cache: 'no-cache' });
    const scripts = scriptsOf(new DOMParser().parseFromString(await response.text(), 'text/html'));
    return response.ok && scripts !== OWN_SCRIPTS;
  } catch {
    return false;
  }
}

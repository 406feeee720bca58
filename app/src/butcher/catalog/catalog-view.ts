import type { Section } from '@butcher/core/rules/catalog';
import { create } from 'zustand';

/** What the list shows. It is kept outside the list, so that an editor can turn it to what was just saved. */
export const useCatalogView = create<{ section: Section; query: string }>(() => ({
  section: 'everyday',
  query: '',
}));

export const showSection = (section: Section): void => useCatalogView.setState({ section, query: '' });

export const searchCatalog = (query: string): void => useCatalogView.setState({ query });

import type { Product } from '@butcher/core/contract/catalog';
import type { Section } from '@butcher/core/rules/catalog';
import { create } from 'zustand';

/** What the list shows. It is kept outside the list, so that an editor can turn it to what was just saved. */
export const useCatalogView = create<{ section: Section; family: string | null; query: string }>(() => ({
  section: 'everyday',
  family: null,
  query: '',
}));

export const showSection = (section: Section): void =>
  useCatalogView.setState({ section, family: null, query: '' });

/** Null for the whole section. */
export const showFamily = (family: string | null): void => useCatalogView.setState({ family });

export const searchCatalog = (query: string): void => useCatalogView.setState({ query });

/** Somebody who is going through one family stays in it. */
export const reveal = ({ section, family }: Product): void =>
  useCatalogView.setState((view) => ({ section, family: family === view.family ? family : null, query: '' }));

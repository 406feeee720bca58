import { defineText } from '../text.ts';

export const allergenGridText = defineText({
  fr: {
    title: 'Allergènes',
    howTo: 'Touchez les produits qui en contiennent, puis indiquez « aucun » pour le reste de la famille.',
    hideStated: 'Seulement ceux à préciser',
    wholeFamily: (family: string) => `${family} : tous`,
    atOnce: (count: number) => `Cochez ici pour les ${count} à la fois`,
    noneForAll: 'Aucun pour tous',
    noneForRest: (count: number) =>
      count === 1 ? 'Aucun pour celui qui reste' : `Aucun pour les ${count} restants`,
    toConfirm: 'À confirmer plus bas',
    nothingElse: (count: number) =>
      count === 1 ? 'Rien d’autre pour celui qui reste' : `Rien d’autre pour les ${count} restants`,
    undoNone: 'Retirer « aucun »',
    left: (count: number) => (count === 0 ? 'Rien à préciser' : `${count} à préciser`),
    save: (count: number) => (count === 0 ? 'Enregistrer' : `Enregistrer (${count})`),
    unsaved: 'Non enregistré',
    saved: 'Allergènes enregistrés',
  },
  en: {
    title: 'Allergens',
    howTo: 'Tap the products that contain some, then state “none” for the rest of the family.',
    hideStated: 'Only those left to state',
    wholeFamily: (family) => `${family}: all`,
    atOnce: (count) => `Tick here for all ${count} at once`,
    noneForAll: 'None for all',
    noneForRest: (count) => (count === 1 ? 'None for the one left' : `None for the ${count} left`),
    toConfirm: 'To confirm below',
    nothingElse: (count) => `Nothing else for the ${count === 1 ? 'one' : count} left`,
    undoNone: 'Take back “none”',
    left: (count) => (count === 0 ? 'Nothing left to state' : `${count} left to state`),
    save: (count) => (count === 0 ? 'Save' : `Save (${count})`),
    unsaved: 'Not saved',
    saved: 'Allergens saved',
  },
});

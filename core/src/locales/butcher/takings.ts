import { defineText } from '../text.ts';

const monthIn =
  (locale: string) =>
  (month: string): string =>
    new Date(`${month}-01`).toLocaleDateString(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });

export const takingsText = defineText({
  fr: {
    title: 'Recettes',
    period: 'Période',
    periods: { today: 'Ce jour', week: 'Cette semaine', month: 'Ce mois', earlier: 'Un autre mois' },
    month: monthIn('fr-FR'),
    span: (first: string, last: string) => `Du ${first} au ${last}`,
    taken: 'Encaissé',
    refunded: 'Remboursé',
    net: 'Recette nette, TTC',
    byDay: 'Jour par jour',
    chart: 'Graphique de la recette nette par jour',
    bestDay: (day: string, amount: string) => `Meilleure journée\u00a0: ${day}, ${amount}`,
    showDays: 'Voir les montants',
    hideDays: 'Masquer les montants',
    rate: (rate: string) => `TVA à ${rate}`,
    beforeVat: 'Dont hors taxes',
    vat: 'Dont TVA',
    nothing: 'Aucun encaissement sur cette période',
    whenCounted: 'Une commande compte le jour où la carte est débitée, après la pesée.',
    export: 'Exporter pour Excel (CSV)',
    notSaved: 'Le fichier n’a pas pu être enregistré sur cet appareil. Réessayez.',
  },
  en: {
    title: 'Takings',
    period: 'Period',
    periods: { today: 'Today', week: 'This week', month: 'This month', earlier: 'Another month' },
    month: monthIn('en-GB'),
    span: (first, last) => `From ${first} to ${last}`,
    taken: 'Taken',
    refunded: 'Refunded',
    net: 'Net, with VAT',
    byDay: 'Day by day',
    chart: 'Chart of net takings by day',
    bestDay: (day, amount) => `Best day: ${day}, ${amount}`,
    showDays: 'Show the amounts',
    hideDays: 'Hide the amounts',
    rate: (rate) => `VAT at ${rate}`,
    beforeVat: 'Of which before VAT',
    vat: 'Of which VAT',
    nothing: 'Nothing was taken in this period',
    whenCounted: 'An order counts on the day that its card is charged, after weighing.',
    export: 'Export for Excel (CSV)',
    notSaved: 'The file could not be saved on this device. Try again.',
  },
});

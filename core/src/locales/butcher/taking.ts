import type { EnteredLine } from '../../rules/entered-lines.ts';
import { itemIdOf, measureOf } from '../../rules/offers.ts';
import { isHalfDay, pickupTimeIn, type DayAndTime } from '../../rules/pickup-warnings.ts';
import { instructionsOf } from '../common/order-line.ts';
import { halfDayText } from '../common/pickup-time.ts';
import { formats } from '../formats.ts';
import { countEn, defineText, type Language } from '../text.ts';

export const takingText = defineText({
  fr: {
    title: 'Nouvelle commande',
    changeTitle: 'Modifier la commande',
    changeNumbered: (number: number) => `Modifier la commande n° ${number}`,
    anotherCall: 'Autre appel',
    save: 'Enregistrer la commande',
    saveChange: 'Enregistrer la modification',
    booked: (number: number) => `Commande n° ${number} enregistrée`,
    changed: (number: number) => `Commande n° ${number} modifiée`,
    open: 'Voir',
    toCheck: (parts: string[]) => `À compléter ou à corriger : ${parts.join(', ')}.`,
    parts: {
      name: 'le nom',
      phone: 'le téléphone',
      lines: 'les produits',
      date: 'le jour',
      time: 'l’heure',
      teamNote: 'la note',
    },
    notStored: 'Cet appareil n’a pas pu garder la commande. Libérez de la place, puis réessayez.',
    discard: {
      title: 'Effacer cette saisie ?',
      text: 'Ce que vous avez saisi sera perdu.',
      confirm: 'Effacer la saisie',
    },

    contact: {
      heading: 'Client',
      search: 'Nom ou téléphone',
      asNew: (typed: string) => `Nouveau client : « ${typed} »`,
      onlyRecent: 'Sans connexion, seuls les clients vus récemment sont proposés.',
      name: 'Nom',
      phone: 'Téléphone (facultatif)',
      needsName: 'Saisissez un nom.',
      noPhone: 'Pas de téléphone',
      correct: 'Corriger ou effacer la fiche',
      correction:
        'La correction sera enregistrée avec la commande, et vaudra pour toutes celles de ce client.',
      other: 'Choisir un autre client',
      erase: (name: string) => ({
        title: `Effacer la fiche de ${name} ?`,
        text: 'Son nom, son téléphone et les notes de ses commandes seront effacés pour de bon.',
        confirm: 'Effacer la fiche',
      }),
      erased: 'La fiche est effacée',
      lastOrder: (date: string) => `Dernière commande, pour le ${date}`,
      comingOrder: (day: string) => `A déjà commandé pour ${day}`,
      openOrder: 'Ouvrir cette commande',
      repeat: 'Reprendre aux prix du jour',
      gone: (labels: string[]) => `N’est plus proposé : ${labels.join(' ; ')}.`,
    },

    lines: {
      heading: 'Produits',
      none: 'Ajoutez au moins une ligne.',
      notAdded: 'Ceci n’est pas encore dans la commande. Ajoutez-le ou effacez-le.',
      gone: 'N’est plus proposé ainsi : à remplacer',
      soldOut: 'Épuisé ce jour-là',
      noneLeft: 'Il n’en reste plus',
      onlyLeft: (quantity: string) => `Il ne reste que ${quantity}`,
      packed: 'Cette commande est prête. Si ses produits changent, elle repasse en préparation.',
    },

    pickup: {
      heading: 'Retrait',
      day: 'Jour',
      nearDays: ['Auj.', 'Demain'],
      otherDay: 'Autre jour',
      halfDay: 'Demi-journée',
      time: 'Heure',
      needsDay: 'Choisissez un jour.',
      dayIsPast: 'Ce jour est passé. Choisissez-en un autre.',
      needsTime: 'Choisissez le matin, l’après-midi ou une heure.',
      unchecked: 'Les créneaux et les fermetures de ce jour n’ont pas pu être vérifiés.',
      warnings: {
        past: 'Ce moment est déjà passé.',
        closed: 'La boutique est fermée ce jour-là.',
        no_slot: 'Aucun créneau de retrait à ce moment-là.',
        slot_full: 'Ce créneau est déjà complet.',
        half_day_full: 'Tous les créneaux de cette demi-journée sont complets.',
      },
      teamNote: 'Note pour l’équipe',
    },

    unsent: {
      waiting: (count: number): string =>
        count > 1
          ? `${count} commandes pas encore envoyées. Elles partiront toutes seules de cet appareil.`
          : '1 commande pas encore envoyée. Elle partira toute seule de cet appareil.',
      unfinished: 'Saisie à terminer',
      nameless: 'Sans nom',
      changeOf: (name: string, number: number) => `${name}, modification du n° ${number}`,
      refused: (what: string, reason: string) => `Enregistrement refusé : ${what}. ${reason}`,
      correct: 'Corriger',
      drop: {
        title: 'Abandonner cet envoi ?',
        text: 'Ce qui a été saisi sera perdu. Si une version est déjà arrivée dans les commandes, elle y reste.',
        confirm: 'Abandonner l’envoi',
      },
    },

    colleague: {
      changed: 'Un collègue a modifié cette commande entre-temps. Votre saisie est gardée.',
      removed: (label: string) => `Enlevé : ${label}`,
      noNote: 'Note effacée',
      combine: 'Réunir nos modifications',
      ownStands: 'Si vous avez changé la même chose, votre saisie l’emporte.',
      takeTheirs: 'Abandonner les miennes',
      decideFirst: 'Un collègue a modifié cette commande : voyez en haut de la page.',
      closed: 'Cette commande ne peut plus être modifiée ici.',
      typed: 'Votre saisie, non enregistrée',
    },
  },
  en: {
    title: 'New order',
    changeTitle: 'Change the order',
    changeNumbered: (number) => `Change order no. ${number}`,
    anotherCall: 'Another call',
    save: 'Save the order',
    saveChange: 'Save the change',
    booked: (number) => `Order no. ${number} saved`,
    changed: (number) => `Order no. ${number} changed`,
    open: 'View',
    toCheck: (parts) => `To fill in or correct: ${parts.join(', ')}.`,
    parts: {
      name: 'the name',
      phone: 'the phone',
      lines: 'the products',
      date: 'the day',
      time: 'the time',
      teamNote: 'the note',
    },
    notStored: 'This device could not keep the order. Free some space, then try again.',
    discard: { title: 'Clear this entry?', text: 'What you typed will be lost.', confirm: 'Clear the entry' },

    contact: {
      heading: 'Customer',
      search: 'Name or phone',
      asNew: (typed) => `New customer: “${typed}”`,
      onlyRecent: 'Without a connection, only customers seen lately are suggested.',
      name: 'Name',
      phone: 'Phone (optional)',
      needsName: 'Enter a name.',
      noPhone: 'No phone',
      correct: 'Correct or erase the contact',
      correction: 'The correction is saved with the order, and applies to all of this customer’s orders.',
      other: 'Choose another customer',
      erase: (name) => ({
        title: `Erase ${name}?`,
        text: 'Their name, their phone and the notes on their orders will be erased for good.',
        confirm: 'Erase the contact',
      }),
      erased: 'The contact is erased',
      lastOrder: (date) => `Last order, for ${date}`,
      comingOrder: (day) => `Has already ordered for ${day}`,
      openOrder: 'Open that order',
      repeat: 'Repeat at today’s prices',
      gone: (labels) => `No longer offered: ${labels.join('; ')}.`,
    },

    lines: {
      heading: 'Products',
      none: 'Add at least one line.',
      notAdded: 'This is not in the order yet. Add it or clear it.',
      gone: 'No longer offered this way: replace it',
      soldOut: 'Sold out that day',
      noneLeft: 'None left',
      onlyLeft: (quantity) => `Only ${quantity} left`,
      packed: 'This order is ready. If its products change, it goes back to being prepared.',
    },

    pickup: {
      heading: 'Pickup',
      day: 'Day',
      nearDays: ['Today'],
      otherDay: 'Other day',
      halfDay: 'Half of the day',
      time: 'Time',
      needsDay: 'Choose a day.',
      dayIsPast: 'That day is over. Choose another.',
      needsTime: 'Choose morning, afternoon or a time.',
      unchecked: 'This day’s slots and closures could not be checked.',
      warnings: {
        past: 'That time is already past.',
        closed: 'The shop is closed that day.',
        no_slot: 'There is no pickup slot then.',
        slot_full: 'That slot is already full.',
        half_day_full: 'Every slot of that half of the day is full.',
      },
      teamNote: 'Note for the team',
    },

    unsent: {
      waiting: (count) =>
        `${countEn(count, 'order')} not yet sent. This device will send ${count === 1 ? 'it' : 'them'} by itself.`,
      unfinished: 'Left unfinished',
      nameless: 'No name',
      changeOf: (name, number) => `${name}, change to no. ${number}`,
      refused: (what, reason) => `Not saved: ${what}. ${reason}`,
      correct: 'Correct',
      drop: {
        title: 'Give up sending this?',
        text: 'What was typed will be lost. If a version has already reached the orders, it stays there.',
        confirm: 'Give up sending',
      },
    },

    colleague: {
      changed: 'A colleague has changed this order meanwhile. What you typed is kept.',
      removed: (label) => `Removed: ${label}`,
      noNote: 'Note cleared',
      combine: 'Combine our changes',
      ownStands: 'Where you both changed the same thing, yours stands.',
      takeTheirs: 'Drop mine',
      decideFirst: 'A colleague has changed this order: see the top of the page.',
      closed: 'This order can no longer be changed here.',
      typed: 'What you typed, not saved',
    },
  },
});

/** As much of the day and the time as has been given. */
export function describePickup({ date, time: typed }: DayAndTime, language: Language): string {
  if (date === '') return '';
  const time = pickupTimeIn(typed);
  const format = formats[language];
  if (isHalfDay(time)) return `${format.day(date)}, ${halfDayText[language].during[time]}`;
  return time === '' ? format.day(date) : format.moment({ date, time });
}

export function describeLine(line: EnteredLine, language: Language): string {
  const { offer, quantity } = line;
  const format = formats[language];
  const amount = itemIdOf(offer)
    ? format.quantity(measureOf(offer), quantity)
    : offer.priceCents > 0 && format.euros(offer.priceCents);
  return [offer.label, amount, ...instructionsOf(line, language)].filter(Boolean).join(' · ');
}

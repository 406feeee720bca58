import { defineText } from '../text.ts';

export const scaleText = defineText({
  fr: {
    title: 'Étiquettes de la balance',
    scan: 'Scanner une étiquette',
    aim: 'Visez le code-barres imprimé par la balance.',
    problems: {
      not_a_label: 'Ce code n’est pas celui d’une étiquette de balance.',
      bad_check_digit: 'Code-barres mal lu : sa clé de contrôle est fausse. Scannez-le à nouveau.',
      no_weight: 'Cette étiquette ne donne pas un poids possible pour cette ligne. Saisissez-le.',
      unanswered: 'Répondez d’abord : l’étiquette que vous venez de scanner n’a pas été comptée.',
      no_settings:
        'Le réglage de la balance n’est pas encore chargé. Scannez à nouveau, ou saisissez le poids.',
      not_remembered:
        'Les codes retenus n’ont pas pu être mis à jour. Le poids affiché est bien pris en compte.',
    },
    counted: (label: string, weights: string) => `${label} : ${weights}`,
    undo: 'Annuler ce scan',
    keepLast: 'Garder la dernière seulement',
    fromPrice: (label: string, weight: string, price: string, perKilo: string) =>
      `${label} : ${weight} (${price} à ${perKilo})`,
    compare: 'Calculé d’après le prix. Comparez au poids de l’étiquette :',
    otherPrice:
      'Calculé d’après le prix, mais la balance a un autre prix au kilo. Saisissez le poids imprimé :',
    unchecked: 'Un poids scanné peut avoir été calculé d’après un prix : comparez-le à l’étiquette.',
    whichLine: {
      title: 'Pour quelle ligne ?',
      label: (code: number, value: string) => `Code ${code} · ${value}`,
      unknown: 'Ce code est nouveau. Votre réponse sera retenue.',
      elsewhere: (names: string) =>
        `Ce code est celui de : ${names}. Rien de tel n’est à peser dans cette commande. Vérifiez l’étiquette.`,
      shared: (names: string) => `Plusieurs produits ont ce code : ${names}.`,
      repeated: (name: string) => `${name} : ce produit figure plusieurs fois dans la commande.`,
      weighed: (weight: string) => `déjà pesé : ${weight}`,
    },
    twice: {
      title: 'Étiquette déjà scannée',
      text: (label: string, weight: string) =>
        `${label} : une étiquette identique de ${weight} est déjà comptée. S’agit-il d’un autre paquet ?`,
      add: 'Oui, l’ajouter',
    },
    typed: {
      title: 'Cette ligne a déjà un poids',
      text: (label: string, weight: string) => `${label} : un poids de ${weight} a été saisi.`,
      replace: (weight: string) => `Remplacer par ${weight}`,
      add: (weight: string, total: string) => `Ajouter ${weight}, soit ${total} en tout`,
    },
    ignore: 'Ignorer cette étiquette',
    teach: {
      title: 'Régler la balance',
      help: 'À faire une seule fois : scannez une étiquette, puis recopiez le poids et le prix qui y sont imprimés.',
      barcode: 'Chiffres du code-barres',
      weight: 'Poids imprimé',
      price: 'Prix à payer imprimé',
      noMatch:
        'Ce code-barres ne contient ni ce poids ni ce prix. Vérifiez-les. S’ils sont justes, faites régler la balance pour qu’elle y mette l’un des deux.',
      disagree:
        'Cette étiquette ne se lit pas comme la précédente. Vérifiez son poids et son prix, ou recommencez.',
      restart: 'Recommencer',
      undecided:
        'Étiquette notée, mais elle peut se lire de plusieurs façons. Scannez celle d’un autre produit, puis recopiez son poids et son prix.',
      whichCode:
        'Cette étiquette peut se lire de deux façons. Quel est le code (PLU) de ce produit sur la balance ?',
      code: (code: number) => `Code ${code}`,
    },
    untaught: 'Scannez les étiquettes au lieu de saisir les poids',
    untaughtHelp: 'Avec l’appareil photo ou une douchette. Une ou deux étiquettes suffisent pour le réglage.',
    units: {
      grams: 'Le code-barres contient le poids.',
      euros: 'Le code-barres contient le prix en euros. Le poids en est déduit.',
      francs: 'Le code-barres contient le prix en francs. Le poids en est déduit.',
    },
    codeDigits: (digits: number) =>
      `Le code du produit a ${digits} chiffres. Ceux du catalogue sont reconnus.`,
    teachAgain: 'Refaire le réglage',
    remembered: 'Codes retenus',
    forget: 'Oublier',
    forgetNamed: (code: number, name: string) => `Oublier le code ${code}, ${name}`,
  },
  en: {
    title: 'Scale labels',
    scan: 'Scan a label',
    aim: 'Point at the barcode that the scale printed.',
    problems: {
      not_a_label: 'This code is not a scale label’s.',
      bad_check_digit: 'The barcode was misread: its check digit is wrong. Scan it again.',
      no_weight: 'This label gives no possible weight for this line. Type it in.',
      unanswered: 'Answer first: the label that you just scanned was not counted.',
      no_settings: 'The scale’s settings have not loaded yet. Scan again, or type the weight.',
      not_remembered: 'The remembered codes could not be updated. The weight shown does count.',
    },
    counted: (label, weights) => `${label}: ${weights}`,
    undo: 'Undo this scan',
    keepLast: 'Keep only the last one',
    fromPrice: (label, weight, price, perKilo) => `${label}: ${weight} (${price} at ${perKilo})`,
    compare: 'Worked out from the price. Compare with the label’s weight:',
    otherPrice:
      'Worked out from the price, but the scale has another price per kilo. Type the printed weight:',
    unchecked: 'A scanned weight may have been worked out from a price: compare it with the label.',
    whichLine: {
      title: 'Which line is it for?',
      label: (code, value) => `Code ${code} · ${value}`,
      unknown: 'This code is new. Your answer will be remembered.',
      elsewhere: (names) => `This is the code of: ${names}. This order has none to weigh. Check the label.`,
      shared: (names) => `Several products have this code: ${names}.`,
      repeated: (name) => `${name} is in this order more than once.`,
      weighed: (weight) => `already weighed: ${weight}`,
    },
    twice: {
      title: 'Label already scanned',
      text: (label, weight) =>
        `${label}: an identical label of ${weight} is already counted. Is this another pack?`,
      add: 'Yes, add it',
    },
    typed: {
      title: 'Line already weighed',
      text: (label, weight) => `${label}: ${weight} was typed in.`,
      replace: (weight) => `Replace it with ${weight}`,
      add: (weight, total) => `Add ${weight}, making ${total}`,
    },
    ignore: 'Ignore this label',
    teach: {
      title: 'Set up the scale',
      help: 'Only once: scan a label, then copy the weight and the price printed on it.',
      barcode: 'Barcode digits',
      weight: 'Printed weight',
      price: 'Printed price to pay',
      noMatch:
        'This barcode holds neither this weight nor this price. Check them. If they are right, have the scale set to put one of them in it.',
      disagree: 'This label does not read like the one before. Check its weight and price, or start again.',
      restart: 'Start again',
      undecided:
        'Label noted, but it can be read in several ways. Scan another product’s, then copy its weight and price.',
      whichCode: 'This label can be read in two ways. What is this product’s code (PLU) on the scale?',
      code: (code) => `Code ${code}`,
    },
    untaught: 'Scan labels instead of typing weights',
    untaughtHelp: 'With the camera or a handheld scanner. A label or two is enough to set it up.',
    units: {
      grams: 'The barcode holds the weight.',
      euros: 'The barcode holds the price in euros. The weight is worked out from it.',
      francs: 'The barcode holds the price in francs. The weight is worked out from it.',
    },
    codeDigits: (digits) => `A product’s code has ${digits} digits. Those in the catalog are recognised.`,
    teachAgain: 'Set it up again',
    remembered: 'Remembered codes',
    forget: 'Forget',
    forgetNamed: (code, name) => `Forget code ${code}, ${name}`,
  },
});

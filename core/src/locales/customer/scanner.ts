import { defineText } from '../text.ts';

export const scannerText = defineText({
  fr: {
    title: 'Scanner un QR code',
    aim: 'Visez le QR code affiché chez votre boucher : sa boutique s’ouvrira aussitôt.',
    notOurs: 'Ce QR code n’est pas celui d’une boucherie partenaire.',
    noCamera: 'Pas d’accès à l’appareil photo',
    noCameraHelp:
      'Autorisez l’appareil photo dans les réglages, ou choisissez votre boucherie dans la liste.',
  },
  en: {
    title: 'Scan a QR code',
    aim: 'Point at the QR code on your butcher’s counter: the shop will open at once.',
    notOurs: 'This QR code is not a partner shop’s.',
    noCamera: 'No access to the camera',
    noCameraHelp: 'Allow the camera in the settings, or choose your shop from the list.',
  },
});

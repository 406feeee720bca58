import { defineText } from '../text.ts';

export const photoText = defineText({
  fr: {
    add: 'Ajouter une photo',
    change: 'Changer la photo',
    remove: 'Retirer la photo',
    camera: 'Prendre une photo',
    library: 'Choisir une photo',
    cameraRefused:
      'L’appareil photo n’est pas autorisé. Autorisez-le dans les réglages, ou choisissez une photo.',
  },
  en: {
    add: 'Add a photo',
    change: 'Change the photo',
    remove: 'Remove the photo',
    camera: 'Take a photo',
    library: 'Choose a photo',
    cameraRefused: 'The camera is not allowed. Allow it in the settings, or choose a photo.',
  },
});

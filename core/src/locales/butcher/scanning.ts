import { defineText } from '../text.ts';

export const scanningText = defineText({
  fr: {
    noCamera: 'Pas d’accès à l’appareil photo. Autorisez-le dans les réglages, ou utilisez une douchette.',
  },
  en: {
    noCamera: 'No access to the camera. Allow it in the settings, or use a handheld scanner.',
  },
});

import { defineText } from '../text.ts';

export const mapText = defineText({
  fr: { zoomIn: 'Zoomer', zoomOut: 'Dézoomer' },
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
});

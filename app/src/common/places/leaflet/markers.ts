import type { Position } from '@butcher/core/contract/shops';
import {
  circleMarker,
  divIcon,
  marker,
  type CircleMarker,
  type LeafletKeyboardEvent,
  type Marker,
} from 'leaflet';
import { THEMES } from '../../../ui/theme';
import type { Pin } from '../map-model';

// The tiles are light whatever the theme.
const { colors } = THEMES.light.customer;

export const PIN_SIZE = 44;

/** Sets the chosen pin apart, and makes the zoom buttons large enough for a thumb. */
export const STYLE_SHEET = `
  .map-pin[aria-pressed='true'] svg { scale: 1.3; transform-origin: bottom; }
  .map-pin[aria-pressed='true'] path { fill: ${colors.ink}; }
  .leaflet-container .leaflet-control-zoom.leaflet-bar a {
    width: 44px; height: 44px; line-height: 44px; background: ${colors.card}; color: ${colors.accent};
  }`;

const PIN = divIcon({
  className: 'map-pin',
  iconSize: [PIN_SIZE, PIN_SIZE],
  iconAnchor: [PIN_SIZE / 2, PIN_SIZE],
  html: `<svg viewBox="0 0 44 44" aria-hidden="true">
    <path d="M22 43C14 34 7 26 7 17a15 15 0 0 1 30 0c0 9-7 17-15 26z" fill="${colors.accent}" stroke="${colors.card}" stroke-width="2"/>
    <circle cx="22" cy="17" r="5.5" fill="${colors.card}"/>
  </svg>`,
});

export const isActivation = ({ originalEvent }: LeafletKeyboardEvent): boolean =>
  ['Enter', ' '].includes(originalEvent.key);

export function pinMarker({ lat, lng, label }: Pin, onChoose: (() => void) | undefined): Marker {
  if (!onChoose)
    return marker({ lat, lng }, { icon: PIN, title: label, interactive: false, keyboard: false });
  return marker({ lat, lng }, { icon: PIN, title: label })
    .on('click', onChoose)
    .on('keypress', (event) => {
      if (isActivation(event)) onChoose();
    });
}

export const originMarker = (position: Position): CircleMarker =>
  circleMarker(position, {
    radius: 9,
    weight: 3,
    color: colors.card,
    fillColor: colors.good,
    fillOpacity: 1,
    interactive: false,
  });

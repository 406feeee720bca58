// What the sample pictures share, in SVG: a board seen from above, its light, and flesh.

const noise = (frequency: string, type = 'fractalNoise'): string =>
  `<feTurbulence type="${type}" baseFrequency="${frequency}" numOctaves="3" seed="7"/>`;

/** Leaves a shape's colour only where the noise, times `gain` plus `bias`, is above zero. */
const grain = (id: string, source: string, gain: number, bias: number): string =>
  `<filter id="${id}" x="0" y="0" width="1" height="1">${source}
    <feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${gain} ${bias}"/>
    <feComposite in="SourceGraphic" operator="in"/></filter>`;

/** Roughens outlines, rounds them off and casts their shadow. A blur is slow, so one does for both. */
const relief = (id: string, depth: number, roughness: number): string =>
  `<filter id="${id}" y="-12%" height="135%">${noise('.016')}
    <feDisplacementMap in="SourceGraphic" scale="${roughness}" xChannelSelector="R" result="body"/>
    <feColorMatrix values="0 0 0 0 .2 0 0 0 0 .05 0 0 0 0 .02 0 0 0 .55 0" result="shade"/>
    <feGaussianBlur stdDeviation="${depth}" result="blur"/>
    <feOffset dx="${-depth / 2}" dy="${-depth}"/>
    <feComposite in2="shade" operator="arithmetic" k2="-1" k3="1" result="edge"/>
    <feOffset in="blur" dx="${depth / 2}" dy="${depth}"/>
    <feMerge><feMergeNode/><feMergeNode in="body"/><feMergeNode in="edge"/></feMerge></filter>`;

/** The origin is the middle. A thumbnail keeps 360 to each side, and a wide sheet 240 above and below. */
export const framed = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640" viewBox="-540 -360 1080 720"
    stroke-linecap="round" stroke-linejoin="round" color-interpolation-filters="sRGB">
    ${grain('clouds', noise('.009 .014'), 2.2, -0.75)}${grain('wood', noise('.003 .09'), 1.8, -0.65)}
    ${grain('fibres', noise('.11 .008'), 2.6, -1.2)}${grain('flecks', noise('.05 .16'), 4, -2.45)}
    ${grain('veins', noise('.011 .02', 'turbulence'), -9, 1.05)}
    ${relief('thick', 12, 15)}${relief('thin', 4, 0)}${relief('smooth', 14, 0)}
    <radialGradient id="sheen" cx=".35" cy=".28">
      <stop stop-color="#ffd9c4" stop-opacity=".3"/><stop offset="1" stop-color="#ffd9c4" stop-opacity="0"/>
    </radialGradient>${content}</svg>`;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const at = (x: number, y: number, degrees: number, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) rotate(${degrees})">${parts.join('')}</g>`;

export const lit = (reliefId: 'thick' | 'thin' | 'smooth', ...parts: string[]): string =>
  `<g filter="url(#${reliefId})">${parts.join('')}</g>`;

export const shape = (path: string, color: string, grainId?: string): string =>
  `<path d="${path}" fill="${color}" filter="${grainId ? `url(#${grainId})` : 'none'}"/>`;

export const line = (path: string, color: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const disc = (r: number): string => `M${-r} 0A1 1 0 0 1 ${r} 0A1 1 0 0 1 ${-r} 0`;

/** Fills a circle as a sunflower's seeds do, which looks strewn and is the same every time. */
export const strewn = (count: number, radius: number, draw: (index: number) => string): string =>
  times(count, (n) => at(0, 0, n * 137.5, at(radius * Math.sqrt(1 - n / count), 0, n * n * 47, draw(n))));

const flesh = (path: string): string => shape(path, '#bb3036') + shape(path, '#82151e', 'clouds');
export const lean = (path: string): string =>
  flesh(path) + shape(path, '#eeb0a4', 'flecks') + shape(path, 'url(#sheen)');
export const marbled = (path: string): string => lean(path) + shape(path, '#f8dccd', 'veins');
export const fibrous = (path: string): string => lean(path) + shape(path, '#5e0c16', 'fibres');

const NEEDLE = 'M0 0q-10-26 0-52q9 26 0 52';
const needle = (n: number): string =>
  at(0, -n * 6, (-1) ** n * (38 + 12 * Math.sin(n * n)), shape(NEEDLE, n % 3 ? '#547a44' : '#82a260'));
const ROSEMARY = line('M0 36V-176', '#6b5a34', 5) + times(30, needle);
const PEPPER = strewn(11, 56, (n) => at(n * 2, 0, 0, shape(disc(6), n % 4 ? '#46322a' : '#cc524a')));
const BOARD = 'M-540-360h1080v720h-1080z';
const PAPER = 'M-405-410h810v820h-810z';

export const BACKDROP = [
  shape(BOARD, '#c99a68') + shape(BOARD, '#8f5f36', 'wood'),
  at(2, 5, -5, shape(PAPER, '#4a2a1240')),
  at(0, 0, -5, shape(PAPER, '#f1e2c9'), shape(PAPER, '#e9d7bb', 'clouds')),
  lit('thin', at(240, 195, 52, ROSEMARY), at(255, 210, 80, ROSEMARY)),
  lit('thin', at(-345, -160, 0, PEPPER)),
].join('');

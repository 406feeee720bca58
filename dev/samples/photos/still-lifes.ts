import { at, disc, fibrous, lean, line, lit, marbled, shape, strewn, times } from './studio.ts';

const FAT = '#fdeedb';

const FLANK =
  'M-310-20Q-290-120-170-130T80-140T285-110Q330-20 280 55T110 115T-130 140T-280 95Q-320 50-310-20';
const HANGER = 'M-280 0Q-270-70-140-66T100-76T275-20Q290 50 150 60T-90 76T-280 0';
const RUMP = 'M-125-75Q-100-150 10-150T125-60Q155 40 120 105T-30 135T-135 50Q-145-30-125-75';
const SIRLOIN = 'M-290 30Q-300-90-150-110T130-100T295 0Q300 70 200 80T-20 125T-290 30';
const RIB = 'M-265 0Q-260-150-70-165T180-105T285 20Q260 100 110 140T-130 155T-265 0';
const SEAM = 'M-250 0Q-180-135-20-112T112-22Q190-30 280 20Q170-14 128 14T70 146Q98 50 78 8T-20-100T-250 0';
const BONE = 'M-335 50Q-130 150 150 70l62 14l14 72Q-130 270-360 96z';
const CUBE = 'M-42-42q42-14 84 0q12 42 0 84q-42 14-84 0q-12-42 0-84';
const BOTTLE = 'M-23-300h46v100C23-120 78-100 78-10V270q0 24-24 24H-54q-24 0-24-24V-10C-78-100-23-120-23-200';

/** A piece over its darker side, which gives it a thickness. */
const cut = (path: string, face = lean): string => at(2, 18, 0, shape(path, '#8a1c24')) + face(path);
const pair = (...piece: string[]): string => at(-160, 30, -8, ...piece) + at(160, -45, 14, ...piece);

const ribEye = (path: string): string =>
  at(0, -10, 0, line(path, FAT, 18)) + marbled(path) + shape(SEAM, '#f6dfc8');
const capped = (path: string): string => at(0, -30, 0, shape(path, FAT)) + marbled(path);

/** One of the grooves that a mincer leaves across a patty. */
function groove(n: number): string {
  const y = n * 13 - 130;
  const x = Math.sqrt(140 ** 2 - y ** 2);
  return line(`M${-x} ${y}H${x}`, '#6d1019a0', 4) + line(`M${-x} ${y + 5}H${x}`, '#f59a9060', 4);
}

const dice = (n: number): string =>
  line('M-9-9h18v18h-18z', '#78121c', 12) + line('M-5-5h10v10h-10z', n % 3 ? '#b52c35' : '#cb4648', 16);

const TOURNEDOS = at(2, 20, 0, shape(disc(142), '#f0d6bc')) + shape(disc(142), FAT) + lean(disc(124));
const SAWN_BONE = shape(BONE, '#faefd6') + shape(BONE, '#dcbc94', 'wood');

const TARTARE = [
  shape(disc(222), '#33383b') + line(disc(214), '#4d5458', 16) + at(6, 12, 0, shape(disc(160), '#0005')),
  shape(disc(150), '#8a1c24') + strewn(190, 146, dice),
  strewn(60, 150, (n) => line('M0 0h7', n % 3 ? '#6c9c3e' : '#f1dfe2', 7)),
  at(3, 6, 0, shape(disc(56), '#40080c90')) + shape(disc(53), '#ec900c'),
  at(-4, -5, 0, shape(disc(44), '#fcb31e'), line('M-28-10q5-16 20-20', '#fff3d0', 7)),
];

const vegetables = (pepper: string): string =>
  line('M-8-44q-10 44 0 88', pepper, 22) + line('M14-40q-10 40 0 80', '#b0628c', 20);
const skewered = (n: number): string =>
  n % 2 ? vegetables(n === 3 ? '#f5b826' : '#5a9a35') : at(0, 0, 9 * Math.sin(n * 2), lean(CUBE));
const SKEWER = line('M-295 0H295', '#d9b57c', 11) + times(7, (n) => at(n * 66 - 198, 0, 0, skewered(n)));

const GRAPES = 'M-24 100h0m16 0h0m16 0h0m16 0h0M-16 114h0m16 0h0m16 0h0M-8 128h0m16 0h0M0 142h0';
const bottle = (color: string): string[] => [
  shape(BOTTLE, '#2c161e') + line('M-8-190C-10-110-54-90-54-5V265', '#ffffff50', 9),
  shape('M-26-304h52v98h-52z', color) + shape('M-78 40H78V230H-78z', '#fff8e8'),
  line('M-64 54H64V216H-64zM0 90q0-12 10-16M-38 174h76M-22 194h44', color, 3) + line(GRAPES, color, 14),
];

/** By the product's name. They fill whole shelves, so that no shelf mixes photos with drawings. */
export const STILL_LIFES: Record<string, string> = {
  'Bavette d’aloyau': lit('thick', at(0, -15, -14, cut(FLANK, fibrous))),
  'Faux-filet': lit('thick', at(0, 5, -12, cut(SIRLOIN, capped))),
  Onglet: lit('thick', at(-10, -95, -11, cut(HANGER, fibrous)), at(10, 65, -14, cut(HANGER, fibrous))),
  'Pavé de rumsteck': lit('thick', pair(cut(RUMP))),
  'Steak haché': lit('thick', pair(cut(disc(142)), times(21, groove))),
  'Tartare au couteau': lit('smooth', ...TARTARE),
  'Tournedos dans le filet': lit('thick', pair(TOURNEDOS)),
  'Brochette de bœuf': lit('smooth', ...[-140, -18, 104].map((y) => at(-y / 5, y, -11, SKEWER))),
  'Côte de bœuf': lit('thin', at(25, -35, -10, SAWN_BONE)) + lit('thick', at(25, -45, -10, cut(RIB, ribEye))),
  Entrecôte: lit('thick', at(0, -20, 6, cut(RIB, ribEye))),
  'Côtes-du-rhône, 75 cl': lit('smooth', at(0, -15, 60, ...bottle('#8c1f28'))),
  'Morgon, 75 cl': lit('smooth', at(0, -15, 60, ...bottle('#a87c28'))),
};

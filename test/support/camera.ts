import type { Page } from '@playwright/test';
import { renderSVG } from 'uqr';

const LEFT_BARS = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];
/** An EAN-13's first digit has no bars: it says which of the next six are mirrored. */
const MIRRORED = [
  '000000',
  '001011',
  '001101',
  '001110',
  '010011',
  '011001',
  '011100',
  '010101',
  '010110',
  '011010',
];

function drawEan13(barcode: string) {
  const [first, ...digits] = Array.from(barcode, Number);
  const bars = digits.map((digit, index) => {
    const right = Array.from(LEFT_BARS[digit]!, (bar) => (bar === '1' ? '0' : '1'));
    if (index >= 6) return right.join('');
    return MIRRORED[first!]![index] === '1' ? right.reverse().join('') : LEFT_BARS[digit]!;
  });
  const modules = ['101', ...bars.toSpliced(6, 0, '01010'), '101'].join('');
  const path = Array.from(modules, (bar, x) => (bar === '1' ? `M${x + 12} 30h1v60h-1z` : '')).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120"><path fill="white" d="M0 0h120v120H0z"/><path d="${path}"/></svg>`;
}

/** From the page's next load, its camera films a canvas. `show` holds a QR code in front of it. */
export async function plugInCamera(page: Page) {
  await page.addInitScript(() => {
    const scene = Object.assign(document.createElement('canvas'), { width: 480, height: 720 });
    const paper = new Image();
    const tracks: MediaStreamTrack[] = [];
    Object.assign(window, { camera: { paper, tracks } });
    setInterval(() => {
      const brush = scene.getContext('2d')!;
      brush.fillStyle = '#6b5a48';
      brush.fillRect(0, 0, scene.width, scene.height);
      brush.drawImage(paper, 120, 240, 240, 240);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = scene.captureStream();
      tracks.push(...stream.getTracks());
      return stream;
    };
  });
  const hold = (svg: string) =>
    page.evaluate(
      (picture) => void (window.camera.paper.src = picture),
      `data:image/svg+xml,${encodeURIComponent(svg)}`,
    );
  return {
    show: (text: string) => hold(renderSVG(text, { border: 3 })),
    showDrawing: hold,
    showBarcode: (barcode: string) => hold(drawEan13(barcode)),
    isFilming: () => page.evaluate(() => window.camera.tracks.some((track) => track.readyState === 'live')),
  };
}

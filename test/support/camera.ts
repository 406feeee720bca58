import type { Page } from '@playwright/test';
import { renderSVG } from 'uqr';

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
      brush.drawImage(paper, 150, 270, 180, 180);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = scene.captureStream();
      tracks.push(...stream.getTracks());
      return stream;
    };
  });
  return {
    show: (text: string) =>
      page.evaluate(
        (picture) => void (window.camera.paper.src = picture),
        `data:image/svg+xml,${encodeURIComponent(renderSVG(text, { border: 3 }))}`,
      ),
    isFilming: () => page.evaluate(() => window.camera.tracks.some((track) => track.readyState === 'live')),
  };
}

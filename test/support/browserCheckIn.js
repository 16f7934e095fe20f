import { decodeQR } from 'qr/decode.js';

/** What a camera reads off the door's screen. */
export async function scan(page) {
  const picture = page.getByRole('img', { name: 'Check-in code' });
  const png = (await picture.screenshot()).toString('base64');
  const { pixels, ...size } = await page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return {
      width,
      height,
      pixels: canvas.getImageData(0, 0, width, height).data.join(),
    };
  }, png);
  return decodeQR({ ...size, data: Uint8Array.from(pixels.split(',')) });
}

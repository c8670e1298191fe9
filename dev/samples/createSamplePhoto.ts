const WIDTH = 240;
const HEIGHT = 180;
const HEADER_BYTES = 54;

/** The brightness, from 0 to 1, of a stage under three spotlights. */
function computeBrightness(x: number, y: number): number {
  const beams = [0.2, 0.5, 0.8].map(
    (center) => Math.max(0, 1 - Math.abs(x - center) / (0.03 + y * 0.2)) * (1 - y * 0.5),
  );
  return Math.min(1, Math.max(...beams) + (y > 0.8 ? 0.2 : 0.05));
}

/** A picture drawn in code, as a 24-bit BMP. Browsers display it whatever its file extension. */
export function createSamplePhoto(): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + WIDTH * HEIGHT * 3);
  const header = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, WIDTH, true);
  header.setInt32(22, -HEIGHT, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const brightness = computeBrightness((index % WIDTH) / WIDTH, index / WIDTH / HEIGHT);
    bytes.set(
      [50 + brightness * 70, 20 + brightness * 170, 30 + brightness * 225],
      HEADER_BYTES + index * 3,
    );
  }
  return bytes;
}

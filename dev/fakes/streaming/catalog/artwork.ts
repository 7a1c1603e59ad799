import { deflate } from 'pako';

/** Image views scale with interpolation, so a few pixels give a smooth gradient. */
const SIZE_PX = 8;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** 8 bits a channel, RGB, and the default compression, filtering and interlacing. */
const PNG_FORMAT = [8, 2, 0, 0, 0];
const PNG_FILTER_NONE = 0;

const urlsBySeed = new Map<string, string>();

function computeCrc32(bytes: Iterable<number>): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = crc & 1 ? (crc >>> 1) ^ 0xedb88320 : crc >>> 1;
    }
  }
  return ~crc >>> 0;
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, data: readonly number[]): number[] {
  const content = [...new TextEncoder().encode(type), ...data];
  return [...encodeUint32(data.length), ...content, ...encodeUint32(computeCrc32(content))];
}

function encodePng(getPixel: (x: number, y: number) => number[]): number[] {
  const coordinates = Array.from({ length: SIZE_PX }, (_, index) => index);
  const scanlines = coordinates.flatMap((y) => [
    PNG_FILTER_NONE,
    ...coordinates.flatMap((x) => getPixel(x, y)),
  ]);
  return [
    ...PNG_SIGNATURE,
    ...encodeChunk('IHDR', [...encodeUint32(SIZE_PX), ...encodeUint32(SIZE_PX), ...PNG_FORMAT]),
    ...encodeChunk('IDAT', [...deflate(new Uint8Array(scanlines))]),
    ...encodeChunk('IEND', []),
  ];
}

/** `hue` is in degrees; `saturation` and `lightness` are from 0 to 1. */
function convertHslToRgb(hue: number, saturation: number, lightness: number): number[] {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  return [0, 8, 4].map((channelOffset) => {
    const sector = (channelOffset + hue / 30) % 12;
    const level = Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(255 * (lightness - amplitude * level));
  });
}

function buildArtworkUrl(seed: string): string {
  const hash = computeCrc32(new TextEncoder().encode(seed));
  const startHue = hash % 360;
  const endHue = startHue + ((hash >>> 24) % 2 ? 65 : 295);
  const startColor = convertHslToRgb(startHue, 0.62, 0.76);
  const endColor = convertHslToRgb(endHue, 0.5, 0.22 + ((hash >>> 26) % 4) * 0.08);
  const horizontalWeight = ((hash >>> 16) % 5) / 6;
  const png = encodePng((x, y) => {
    const progress = (horizontalWeight * x + (1 - horizontalWeight) * y) / (SIZE_PX - 1);
    return startColor.map((start, channel) =>
      Math.round(start + ((endColor[channel] ?? start) - start) * progress)
    );
  });
  return `data:image/png;base64,${btoa(String.fromCharCode(...png))}`;
}

/** Returns a PNG data URI of a gradient whose colours and angle depend only on `seed`. */
export function getArtworkUrl(seed: string): string {
  const url = urlsBySeed.get(seed) ?? buildArtworkUrl(seed);
  urlsBySeed.set(seed, url);
  return url;
}

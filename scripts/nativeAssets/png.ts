import { crc32, deflateSync } from 'node:zlib';
import { Resvg } from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function renderSvg(svg: string, width: number) {
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  }).render();
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

export function renderPng(svg: string, width: number): Buffer {
  return renderSvg(svg, width).asPng();
}

/** The App Store rejects an icon with an alpha channel, and resvg always writes one. */
export function renderOpaquePng(svg: string, width: number): Buffer {
  const { pixels, height } = renderSvg(svg, width);
  const rows = Array.from({ length: height }, (_, rowIndex) => {
    const rgbaRow = pixels.subarray(
      rowIndex * width * 4,
      (rowIndex + 1) * width * 4,
    );
    const rgbRow = rgbaRow.filter((_value, index) => index % 4 !== 3);
    // Each row starts with its filter type, and 0 is none.
    return Buffer.concat([Buffer.of(0), rgbRow]);
  });
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { GreyImage } from './ocr';

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasm = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export async function qrCodesIn({ pixels, width, height }: GreyImage): Promise<string[]> {
  const greymap = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const codes = await readBarcodes(greymap, { formats: ['QRCode'], tryHarder: true });
  return codes.map(({ text }) => text.trim());
}

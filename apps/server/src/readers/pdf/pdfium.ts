import { readFileSync } from 'node:fs';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { once } from 'es-toolkit';

const WASM = new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm'));
const FONT = new URL('../fonts/NotoSansHans-Regular.otf', import.meta.resolve('@embedpdf/fonts-sc'));

export const pdfium: WrappedPdfiumModule = await init({
  wasmBinary: new Uint8Array(readFileSync(WASM)).buffer,
});
export const memory = pdfium.pdfium;

/** Lends `use` some of PDFium's memory, which is where its functions put their results. */
export function borrow<Result>(size: number, use: (address: number) => Result): Result {
  const address = memory.wasmExports.malloc(size);
  try {
    return use(address);
  } finally {
    memory.wasmExports.free(address);
  }
}

export const copyOf = (address: number, size: number) => Buffer.from(memory.HEAPU8.subarray(address, address + size));

const CJK_CHARSETS = new Set([128, 134, 136]);
const chineseFont = once(() => readFileSync(FONT));

/** Many Chinese invoices name a font and do not embed it. This is an FPDF_SYSFONTINFO with one font to offer. */
function offerChineseFont() {
  const mapFont = (_self: number, _weight: number, _italic: number, charset: number) =>
    Number(CJK_CHARSETS.has(charset));
  const getFontData = (_self: number, _font: number, table: number, address: number, room: number) => {
    if (table !== 0) return 0;
    if (room >= chineseFont().length) memory.HEAPU8.set(chineseFont(), address);
    return chineseFont().length;
  };
  const fields = Object.values({
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: memory.addFunction(mapFont, 'iiiiiiii'),
    getFont: 0,
    getFontData: memory.addFunction(getFontData, 'iiiiii'),
    getFaceName: 0,
    getFontCharset: 0,
    deleteFont: 0,
  });
  const address = memory.wasmExports.malloc(4 * fields.length);
  memory.HEAP32.set(fields, address / 4);
  pdfium.FPDF_SetSystemFontInfo(address);
}

pdfium.PDFiumExt_Init();
offerChineseFont();

import { READING_LIMITS } from '@defray/core';
import { range } from 'es-toolkit';
import { MEGABYTE } from '../../platform/sizes';
import { Unreadable } from '../../platform/unreadable';
import { tooLargeUnzipped } from '../limits';
import type { Placed } from '../text-rows';
import { borrow, copyOf, memory, pdfium } from './pdfium';

const LOCKED_ERRORS = [4, 5];
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS_AS_RGBA = 0x01 | 0x10;
const PAGE_PIXELS = 3_000_000;
const MAX_SIDE = 8000;
/** A wider gap between two characters, as a share of their height, ends a word. */
const WORD_GAP = 0.3;

function wordsOf(text: number, box: number) {
  const words: Placed[] = [];
  let word: Placed | undefined;
  for (const index of range(Math.max(0, pdfium.FPDFText_CountChars(text)))) {
    const character = String.fromCodePoint(pdfium.FPDFText_GetUnicode(text, index));
    if (/[\s\0]/.test(character) || !pdfium.FPDFText_GetLooseCharBox(text, index, box)) {
      word = undefined;
      continue;
    }
    const [left = 0, top = 0, right = 0, bottom = 0] = memory.HEAPF32.subarray(box / 4, box / 4 + 4);
    const [y, height] = [-(top + bottom) / 2, top - bottom];
    if (word && Math.abs(y - word.y) < height / 2 && Math.abs(left - word.right) < WORD_GAP * height) {
      word.text += character;
      word.right = right;
    } else {
      word = { text: character, left, right, y, height };
      words.push(word);
    }
  }
  return words;
}

/** An open PDF. Its scripts never run: this build of PDFium has no engine for them. Pages count from 0. */
export class PdfFile {
  readonly pages: number;

  private constructor(private readonly document: number) {
    this.pages = pdfium.FPDF_GetPageCount(document);
  }

  static async open<Result>(bytes: Uint8Array, use: (file: PdfFile) => Promise<Result>): Promise<Result> {
    const address = memory.wasmExports.malloc(bytes.length);
    memory.HEAPU8.set(bytes, address);
    const document = pdfium.FPDF_LoadMemDocument(address, bytes.length, '');
    try {
      if (document) return await use(new PdfFile(document));
      throw LOCKED_ERRORS.includes(pdfium.FPDF_GetLastError())
        ? new Unreadable('The PDF is locked with a password', { reason: 'encrypted' })
        : new Unreadable('The PDF is damaged');
    } finally {
      pdfium.FPDF_CloseDocument(document);
      memory.wasmExports.free(address);
    }
  }

  attachments(named: RegExp): Buffer[] {
    let room = READING_LIMITS.unzippedMb * MEGABYTE;
    return range(pdfium.FPDFDoc_GetAttachmentCount(this.document)).flatMap((index) => {
      const attachment = pdfium.FPDFDoc_GetAttachment(this.document, index);
      const nameSize = pdfium.FPDFAttachment_GetName(attachment, 0, 0);
      const name = borrow(nameSize, (address) =>
        pdfium.FPDFAttachment_GetName(attachment, address, nameSize) ? memory.UTF16ToString(address) : '',
      );
      if (!named.test(name)) return [];
      const fill = (address: number, size: number) =>
        borrow(
          4,
          (out) => (pdfium.FPDFAttachment_GetFile(attachment, address, size, out) && memory.HEAPU32[out / 4]) || 0,
        );
      const size = fill(0, 0);
      room -= size;
      if (room < 0) throw tooLargeUnzipped();
      return [borrow(size, (address) => copyOf(address, fill(address, size)))];
    });
  }

  words(index: number): Placed[] {
    return this.onPage(index, (page) => {
      const text = pdfium.FPDFText_LoadPage(page);
      const words = borrow(16, (box) => wordsOf(text, box));
      pdfium.FPDFText_ClosePage(text);
      return words;
    });
  }

  async picture(index: number) {
    const { default: sharp } = await import('sharp');
    return this.onPage(index, (page) => {
      const [across, down] = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
      const scale = Math.min(Math.sqrt(PAGE_PIXELS / (across * down)), MAX_SIDE / Math.max(across, down));
      const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)];
      const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
      pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS_AS_RGBA);
      const pixels = copyOf(pdfium.FPDFBitmap_GetBuffer(bitmap), 4 * width * height);
      pdfium.FPDFBitmap_Destroy(bitmap);
      return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
    });
  }

  private onPage<Result>(index: number, use: (page: number) => Result) {
    const page = pdfium.FPDF_LoadPage(this.document, index);
    if (!page) throw new Unreadable('The PDF is damaged');
    try {
      return use(page);
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }
}

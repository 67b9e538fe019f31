/** Text and where it starts, in points from the top left. */
export type Printed = [text: string, x: number, y: number];

interface Extras {
  attachments?: Record<string, Buffer>;
  /** More for the trailer's dictionary. */
  trailer?: string;
}

const PAGE_HEIGHT = 400;
/** Named and not embedded, as on many Chinese invoices. */
const FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /STSong-Light /Encoding /UniGB-UCS2-H /DescendantFonts [<<
  /Type /Font /Subtype /CIDFontType0 /BaseFont /STSong-Light /W [1 95 560]
  /CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 4 >>
  /FontDescriptor << /Type /FontDescriptor /FontName /STSong-Light /Flags 6 /Ascent 880 /Descent -120 >> >>] >>`;

const stream = (content: string, entries = '') =>
  `<< /Length ${content.length} ${entries} >>\nstream\n${content}\nendstream`;

const show = ([text, x, y]: Printed) =>
  `BT /F 9 Tf ${x} ${PAGE_HEIGHT - y} Td <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET`;

export function pdfOf(pages: Printed[][], { attachments = {}, trailer = '' }: Extras = {}): Buffer {
  const objects = ['', '', FONT];
  const add = (object: string) => `${objects.push(object)} 0 R`;
  const kids = pages.map((page) =>
    add(`<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 ${PAGE_HEIGHT}] /Resources << /Font << /F 3 0 R >> >>
      /Contents ${add(stream(page.map(show).join('\n')))} >>`),
  );
  const names = Object.entries(attachments).map(
    ([name, bytes]) =>
      `(${name}) << /Type /Filespec /F (${name}) /EF << /F ${add(stream(`${bytes.toString('hex')}>`, '/Filter /ASCIIHexDecode'))} >> >>`,
  );
  objects[0] = `<< /Type /Catalog /Pages 2 0 R /Names << /EmbeddedFiles << /Names [${names.join(' ')}] >> >> >>`;
  objects[1] = `<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(' ')}] >>`;

  let [body, offsets] = ['%PDF-1.7\n', ''];
  for (const [index, object] of objects.entries()) {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const size = objects.length + 1;
  return Buffer.from(
    `${body}xref\n0 ${size}\n0000000000 65535 f \n${offsets}trailer\n<< /Size ${size} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

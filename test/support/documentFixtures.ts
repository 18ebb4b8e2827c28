import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

/** A PDF with one line of text on each page. A `Buffer` is a scanned page: a JPEG from `createTextImage`. */
export function createPdf(pages: (string | Buffer)[], trailerEntries = ''): Buffer {
  const createStream = (entries: string, data: string) =>
    `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
  const getObjectNumber = (pageIndex: number) => 4 + 3 * pageIndex;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${getObjectNumber(index)} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${getObjectNumber(index) + 1} 0 R /Resources << /Font << /F 3 0 R >> /XObject << /I ${getObjectNumber(index) + 2} 0 R >> >> >>`,
      ...(typeof page === 'string'
        ? [createStream('', `BT /F 12 Tf 40 780 Td (${page}) Tj ET`), 'null']
        : [
            createStream('', '450 0 0 100 40 700 cm /I Do'),
            createStream(
              '/Subtype /Image /Width 900 /Height 200 /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
              page.toString('latin1'),
            ),
          ]),
    ]),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

export function createDocx(paragraphs: string[]): Buffer {
  const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
  const document = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`;
  return Buffer.from(zipSync({ 'word/document.xml': strToU8(document) }));
}

/** A 900 × 200 JPEG, drawn with a font that PDF.js ships so that no system font is needed. */
export function createTextImage(text: string): Promise<Buffer> {
  const fontfile = require.resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');
  return sharp({ create: { width: 900, height: 200, channels: 3, background: 'white' } })
    .composite([{ input: { text: { text, fontfile, font: 'Liberation Sans 32', width: 820, rgba: true } } }])
    .jpeg()
    .toBuffer();
}

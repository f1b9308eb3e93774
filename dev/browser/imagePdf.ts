import type { PrintDocument } from '../../src/services/printer';

export interface PageImage {
  width: number;
  height: number;
  jpeg: Blob;
}

/** Writes a PDF 1.4 file in which each image fills one page. */
export function encodeImagePdf(images: PageImage[], pageSize: PrintDocument['pageSize']): Blob {
  // Objects 1 and 2 are the catalog and the page tree; each page then takes three objects.
  const getPageObjectNumber = (pageIndex: number) => 3 + pageIndex * 3;
  const pageReferences = images.map((_, pageIndex) => `${getPageObjectNumber(pageIndex)} 0 R`);

  return serializeObjects([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${images.length} /Kids [${pageReferences.join(' ')}] >>`,
    ...images.flatMap(({ width, height, jpeg }, pageIndex) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${pageSize.width} ${pageSize.height}]
        /Contents ${getPageObjectNumber(pageIndex) + 1} 0 R
        /Resources << /XObject << /Image ${getPageObjectNumber(pageIndex) + 2} 0 R >> >> >>`,
      createStream('', new Blob([`${pageSize.width} 0 0 ${pageSize.height} 0 0 cm /Image Do`])),
      createStream(
        `/Subtype /Image /Width ${width} /Height ${height}
          /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
        jpeg,
      ),
    ]),
  ]);
}

function createStream(dictionaryEntries: string, data: Blob): Blob {
  return new Blob([
    `<< ${dictionaryEntries} /Length ${data.size} >>\nstream\n`,
    data,
    '\nendstream',
  ]);
}

function serializeObjects(objects: BlobPart[]): Blob {
  let body = new Blob(['%PDF-1.4\n']);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, objectIndex) => {
    crossReferences += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${objectIndex + 1} 0 obj\n`, object, '\nendobj\n']);
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer], { type: 'application/pdf' });
}

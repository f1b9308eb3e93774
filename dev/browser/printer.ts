import type { PrintDocument, Printer } from '../../src/services/printer';
import { encodeImagePdf, type PageImage } from './imagePdf';

const PIXELS_PER_POINT = 300 / 72;

export function createBrowserPrinter(): Printer {
  let printFrame: HTMLIFrameElement | null = null;

  return {
    /** A web page cannot call the browser's PDF writer, so each page is rasterised. */
    async createPdf({ html, pageSize }) {
      const pages = new DOMParser()
        .parseFromString(html, 'text/html')
        .querySelectorAll('section > svg');
      const images: PageImage[] = [];
      for (const page of Array.from(pages)) images.push(await rasterizePage(page, pageSize));
      return URL.createObjectURL(encodeImagePdf(images, pageSize));
    },

    async openPrintDialog({ html }) {
      printFrame?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        name: 'print-document',
        srcdoc: html,
        hidden: true,
      });
      printFrame = frame;
      await new Promise((resolve) => {
        frame.addEventListener('load', resolve);
        document.body.append(frame);
      });
      frame.contentWindow?.print();
      return { isCancelled: false };
    },
  };
}

async function rasterizePage(
  svg: Element,
  pageSize: PrintDocument['pageSize'],
): Promise<PageImage> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const width = Math.round(pageSize.width * PIXELS_PER_POINT);
  const height = Math.round(pageSize.height * PIXELS_PER_POINT);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context: width=${width}, height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, (width * image.height) / image.width);
  return { width, height, jpeg: await canvas.convertToBlob({ type: 'image/jpeg' }) };
}

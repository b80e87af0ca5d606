import PDFDocument from 'pdfkit';
import { vi } from 'vitest';

export function countPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Returns every string that `renderPdf` draws, one on each line, with plain spaces. */
export async function capturePrintedText(renderPdf: () => Promise<unknown>) {
  const textSpy = vi.spyOn(PDFDocument.prototype, 'text');
  await renderPdf();
  const lines = textSpy.mock.calls.map(([text]) => text);
  textSpy.mockRestore();
  return lines.join('\n').replaceAll('\u00A0', ' ');
}

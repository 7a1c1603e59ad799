import { printAsync, printToFileAsync } from 'expo-print';

import { printService } from './printService';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = 'file:///cache/Print/card.pdf';

describe('createPdf', () => {
  it('renders at an integer page size without the system font scale', async () => {
    printToFileAsync.mockResolvedValue({ uri: PDF_URI });

    const uri = await printService.createPdf({ html: '<svg/>', widthPt: 841.89, heightPt: 595.28 });

    expect(uri).toBe(PDF_URI);
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<svg/>',
      width: 842,
      height: 595,
      textZoom: 100,
    });
  });
});

describe('printPdf', () => {
  it('opens the print dialog in landscape', async () => {
    await printService.printPdf(PDF_URI);

    expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI, orientation: 'landscape' });
  });

  it('resolves when the user cancels', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printService.printPdf(PDF_URI)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    printAsync.mockRejectedValueOnce(error);

    await expect(printService.printPdf(PDF_URI)).rejects.toBe(error);
  });
});

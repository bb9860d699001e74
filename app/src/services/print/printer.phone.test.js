import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printPage, sharePdf } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../exchange/files', () => ({ sharedFolder: () => 'file:///cache/shared' }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async move() {}
  },
}));

test('the PDF is A4, and is shared from the folder that sign-out empties', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
  await sharePdf('<p>', 'report.pdf');
  expect(printToFileAsync.mock.lastCall).toMatchObject([{ html: '<p>', width: 595, height: 842 }]);
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/shared/report.pdf');
});

test('closing the print dialog is no error, but a failure is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printPage('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('no printer'));
  await expect(printPage('<p>')).rejects.toThrow('no printer');
});

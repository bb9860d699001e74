// Prints a report, or shares it as a PDF file, on a phone.

import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharedFolder } from '../exchange/files';

// expo-print defaults to US Letter, and iOS takes its margins from here, not from the page's CSS.
const A4 = { width: 595, height: 842, margins: { top: 28, right: 28, bottom: 28, left: 28 } };

export const canSharePdf = true;

export async function printPage(html) {
  try {
    await printAsync({ html, ...A4 });
  } catch (error) {
    // This is how iOS says that the driver closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf(html, fileName) {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const named = new File(sharedFolder(), fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

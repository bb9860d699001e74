// Prints a report in a browser, whose print dialog also saves a PDF. expo-print would print
// the app's own page here, so the report gets a frame of its own.

export const canSharePdf = false;

export async function printPage(html) {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}

export const sharePdf = printPage;

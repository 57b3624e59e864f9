import { isOnIos } from '@/lib/device/web-app/phone-browser';
import { printInPage } from './print-in-page';

const FRAME_ID = 'printed-page';

async function printInFrame(html: string): Promise<void> {
  // Not every browser says when its dialog has closed, so a frame stays until the next one replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = 'Printed page';
  frame.inert = true;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** The one way that a browser prints a document. expo-print on the web would print the app instead. */
export async function printPage(html: string): Promise<void> {
  // Asked to print a frame, several phone browsers print the page around it.
  if (isOnIos() || /Android/.test(navigator.userAgent)) printInPage(html);
  else await printInFrame(html);
}

import type { PrintPage } from './printPage';

const FRAME_ID = 'print-frame';

/** expo-print ignores its HTML in a browser, so the page goes into a hidden frame. */
export const printPage: PrintPage = async (html) => {
  // Some browsers print after `print` has returned, so a frame stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};

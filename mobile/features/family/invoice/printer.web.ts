import type { Printer } from './receiptPage';

export const printer: Printer = {
  // In a browser expo-print ignores the page that it is given, and prints the app's.
  async print({ title, html }) {
    const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html });
    // Firefox prints a blank page for a frame that is not displayed at all.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  },
};

import type { sharing as phoneSharing } from '@/device/sharing';

const download = (name: string, text: string, type: string) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
};

/** A download stands in for the share sheet. A page can't make a PDF, so it gives the HTML that a phone would print. */
export const sharing: typeof phoneSharing = {
  shareJson: (name, json) => download(name, json, 'application/json'),
  sharePdf: (name, html) => download(`${name}.html`, html, 'text/html'),
  clearSharedFiles: () => document.querySelectorAll('iframe[srcdoc]').forEach((frame) => frame.remove()),
  print: (html) => {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, width: '0', height: '0' });
    frame.onload = () => frame.contentWindow?.print();
    return Promise.resolve(document.body.append(frame));
  }
};

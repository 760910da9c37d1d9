import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Services } from '@/types/services';

// A4, in points. iOS takes its margins from here, and Android from the page's own CSS.
const PAPER = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const folder = () => new Directory(Paths.cache, 'shared');

// Not straight after sharing: on Android the receiving app may read the file later.
const clearSharedFiles = () => {
  if (folder().exists) folder().delete();
};

const freshFile = (name: string) => {
  clearSharedFiles();
  folder().create();
  return new File(folder(), name);
};

export const sharing: Pick<Services, 'shareJson' | 'sharePdf' | 'print' | 'clearSharedFiles'> = {
  clearSharedFiles,

  shareJson: async (name, json) => {
    const file = freshFile(name);
    file.create();
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  sharePdf: async (name, html) => {
    const file = freshFile(name);
    await new File((await printToFileAsync({ html, ...PAPER })).uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  print: (html) =>
    printAsync({ html, ...PAPER }).catch((error: Error & { code?: string }) => {
      // iOS reports closing the print window as an error.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    })
};

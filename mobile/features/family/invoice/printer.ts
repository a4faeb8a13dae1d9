import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { handOverFile } from '@/services/files/handOverFile';
import type { Printer } from './receiptPage';

/** How iOS reports a print dialog that was closed without printing. */
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  print: ({ html }) =>
    printAsync({ html }).catch((error: { code?: string }) => {
      if (error.code !== DISMISSED) throw error;
    }),
  async share({ title, html }) {
    const pdf = new File((await printToFileAsync({ html })).uri);
    const bytes = await pdf.arrayBuffer();
    pdf.delete();
    await handOverFile(`${title}.pdf`, bytes);
  },
};

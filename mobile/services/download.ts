import { exchange, TRANSFER_TIMEOUT } from './api';
import { handOverFile } from './handOverFile';
import { showFailure } from './toast';

/** Fetches one of the server's files as the present caller and gives it to the user. A failure shows as a toast. */
export async function download(url: string, name: string): Promise<void> {
  try {
    await handOverFile(name, await exchange({ url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT }));
  } catch (error) {
    showFailure(error);
  }
}

import { exchange, TRANSFER_TIMEOUT } from './api';
import { handOverFile, handOverKept } from './handOverFile';
import { showFailure } from './toast';

const bytesAt = (url: string): Promise<ArrayBuffer> =>
  exchange({ url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT });

/** Fetches one of the server's files as the present caller and gives it to the user. A failure shows as a toast. */
export const download = (url: string, name: string): Promise<void> =>
  bytesAt(url)
    .then((bytes) => handOverFile(name, bytes))
    .catch(showFailure);

/** The same for a public file, which the device keeps for reading offline. */
export const downloadOnce = (url: string, name: string): Promise<void> =>
  handOverKept(url, name, () => bytesAt(url)).catch(showFailure);

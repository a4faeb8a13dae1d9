import { API_PREFIX, pathOf, type Endpoint } from '@belfry/core/api/endpoint';
import type { AxiosResponseTransformer } from 'axios';
import { exchange, TRANSFER_TIMEOUT, type LooseInput, type RequestInput } from '../api';
import { showFailure } from '../toast';
import { handOverFile, handOverKept } from './handOverFile';

/** A refusal comes as bytes too, and its reason has to be read from them. */
const readRefusal: AxiosResponseTransformer = (bytes: ArrayBuffer, headers) =>
  headers.has('Content-Type', /json/) ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;

const bytesAt = (url: string, params?: object): Promise<ArrayBuffer> =>
  exchange({
    url,
    params,
    responseType: 'arraybuffer',
    transformResponse: readRefusal,
    timeout: TRANSFER_TIMEOUT,
  });

/** Fetches one of the server's files as the present caller and gives it to the user. A failure shows as a toast. */
export const download = (url: string, name: string, query?: object): Promise<void> =>
  bytesAt(url, query)
    .then((bytes) => handOverFile(name, bytes))
    .catch(showFailure);

/** The same for what an endpoint exports. */
export function downloadFrom<E extends Endpoint & { response: 'download' }>(
  endpoint: E,
  input: RequestInput<E>,
  name: string,
): Promise<void> {
  const { params, query } = input as LooseInput;
  return download(API_PREFIX + pathOf(endpoint, params), name, query);
}

/** The same for a public file, which the device keeps for reading offline. */
export const downloadOnce = (url: string, name: string): Promise<void> =>
  handOverKept(url, name, () => bytesAt(url)).catch(showFailure);

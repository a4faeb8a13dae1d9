import {
  API_PREFIX,
  pathOf,
  type Endpoint,
  type LooseParts,
  type RequestParts,
  type ResponseOf,
} from '@belfry/core/api/endpoint';
import { getConfig } from '@belfry/core/config/api';
import { create, isCancel, type AxiosRequestConfig } from 'axios';
import { APP_VERSION } from '@/constants/app';
import { deviceSecret } from '@/store/deviceStore';
import { currentLanguage } from '@/store/languageStore';
import { useSessionStore } from '@/store/sessionStore';
import { toApiError } from './apiError';
import { formWith, type LocalFile } from './files/localFile';
import { reportReachable } from './network';
import { queryClient } from './queryClient';
import { services } from './services';

const TIMEOUT = 15_000;
/** A 10 MB attachment on a weak signal takes longer than any answer should. */
export const TRANSFER_TIMEOUT = 180_000;

const client = create({ timeout: TIMEOUT, transitional: { clarifyTimeoutError: true } });

/** Who is asking. A private file needs these too. */
export function callerHeaders(): Record<string, string> {
  const { session } = useSessionStore.getState();
  return { 'X-Device-Id': deviceSecret(), ...(session && { Authorization: `Bearer ${session.token}` }) };
}

/** One exchange with the server, for a path from its root. It fails with an ApiError. */
export async function exchange<Data>(config: AxiosRequestConfig): Promise<Data> {
  const { session } = useSessionStore.getState();
  const headers = {
    ...callerHeaders(),
    'Accept-Language': currentLanguage(),
    'X-App-Version': APP_VERSION,
    ...config.headers,
  };
  try {
    const { data } = await client.request<Data>({
      ...config,
      baseURL: services().serverUrl,
      allowAbsoluteUrls: false,
      headers,
    });
    reportReachable(true);
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = toApiError(cause);
    if (error.kind !== 'timeout') reportReachable(error.kind !== 'offline');
    // A late 401 about an earlier session must not end the present one.
    if (error.status === 401 && session && session.token === useSessionStore.getState().session?.token) {
      useSessionStore.setState({ session: null, expired: true });
    }
    // The server knows of a change to the features that this app has not seen yet.
    if (error.code?.startsWith('feature_'))
      void queryClient.invalidateQueries({ queryKey: [getConfig.path] });
    throw error;
  }
}

interface Controls {
  signal?: AbortSignal;
  /** Told what share of a file has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export type RequestInput<E extends Endpoint> = RequestParts<E, LocalFile> & Controls;

/** The input may be left out when the endpoint requires none. */
export type InputArgs<E extends Endpoint, Rest extends unknown[] = []> =
  object extends RequestInput<E> ? [input?: RequestInput<E>, ...Rest] : [input: RequestInput<E>, ...Rest];

export type LooseInput = LooseParts<LocalFile> & Controls;

/** `request` without its checks on the input, for code that is generic over endpoints. */
export async function send<E extends Endpoint>(endpoint: E, input: LooseInput = {}): Promise<ResponseOf<E>> {
  const { params, query, body, file, idempotencyKey, signal, onProgress } = input;
  const data = await exchange({
    method: endpoint.method,
    url: API_PREFIX + pathOf(endpoint, params),
    params: query,
    data: file ? await formWith(file) : body,
    headers: { 'Idempotency-Key': idempotencyKey, ...(file && { 'Content-Type': 'multipart/form-data' }) },
    timeout: file ? TRANSFER_TIMEOUT : TIMEOUT,
    signal,
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  });
  // A Wi-Fi's login page answers 200 too, so the shape is checked before anything is believed or kept.
  const answer = endpoint.response === 'download' ? undefined : endpoint.response.safeParse(data);
  if (!answer?.success) throw toApiError(answer?.error);
  return answer.data as ResponseOf<E>;
}

export const request = <E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<ResponseOf<E>> =>
  send(endpoint, input as LooseInput);

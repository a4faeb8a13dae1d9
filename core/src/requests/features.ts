import { featuresOn, manifestOf, type ManifestOn } from '../catalogue/catalogue';
import type { RequestsManifest } from './manifest';

export type RequestsKey = ManifestOn<'requests'>['key'];

export const requestsKeys: readonly RequestsKey[] = featuresOn('requests').map(({ key }) => key);

export const requestsManifest = (key: RequestsKey): RequestsManifest => manifestOf(key) as RequestsManifest;

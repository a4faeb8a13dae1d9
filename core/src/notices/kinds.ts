import { featuresOn, manifestOf, type ManifestOn } from '../catalogue/catalogue';
import type { NoticeKind } from './manifest';

export type NoticeFeature = ManifestOn<'notices'>['key'];

export const noticeFeatures: NoticeFeature[] = featuresOn('notices').map(({ key }) => key);

export const kindOf = (feature: NoticeFeature): NoticeKind => manifestOf(feature) as ManifestOn<'notices'>;

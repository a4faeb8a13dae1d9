import { noticeFeature } from '@belfry/core/notices/api';
import type { ReactNode } from 'react';
import type { EngineScreenProps } from '@/registry/extension';
import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';

export function NoticesEngine({ feature: key, id }: EngineScreenProps): ReactNode {
  const feature = noticeFeature.parse(key);
  return id ? <NoticeScreen feature={feature} id={id} /> : <NoticesScreen key={feature} feature={feature} />;
}

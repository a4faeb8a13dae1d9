import { countOpen } from '@belfry/core/config/api';
import { markOpened } from '@belfry/core/home/layout';
import { changeLayout } from '@/hooks/useHomeLayout';
import { currentAvailability } from '@/store/configStore';
import { request } from './api';

/** Takes the New mark off a tile and adds to the town's total, which is not worth an error or a second try. */
export function noteOpened(feature: string): void {
  changeLayout((layout) => markOpened(layout, feature));
  if (currentAvailability(feature) === 'on')
    request(countOpen, { params: { feature } }).catch(() => undefined);
}

import { createAlert } from '@belfry/core/alerts/staffApi';
import type { Demo } from './demo';

const alerts = [
  {
    topic: 'events',
    title: 'The concert moves indoors',
    body: 'The town band will play in the community hall, at the same time.',
  },
  { topic: 'weather', title: 'Strong winds from 4 pm', body: 'Parks close early this evening.' },
] as const;

export async function fillAlerts({ staff }: Demo): Promise<void> {
  for (const body of alerts) await staff.call(createAlert, { body });
}

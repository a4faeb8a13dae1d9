import type { InputOf } from '@belfry/core/api/endpoint';
import type { NoticeFeature } from '@belfry/core/notices/kinds';
import { staffNotices } from '@belfry/core/notices/staffApi';
import type { Demo } from './demo';

type Draft = InputOf<typeof staffNotices.create, 'body'>;

const roadworks = ({ day }: Demo): Draft[] => [
  {
    title: 'New water main',
    place: 'Rue des Tanneurs',
    body: 'The main dates from 1931 and is being replaced. Shops stay open, and residents can reach their doors on foot.',
    startsOn: day(-6),
    endsOn: day(18),
    lat: 43.6102,
    lng: 3.8771,
    attributes: { effect: 'closed', diversion: 'By quai de l’Aure' },
  },
  {
    title: 'Bridge inspection',
    place: 'Pont Vieux',
    startsOn: day(-1),
    endsOn: day(2),
    lat: 43.6064,
    lng: 3.8752,
    attributes: { effect: 'alternating' },
  },
  {
    title: 'Pruning of the plane trees',
    place: 'Avenue des Prés',
    body: 'Move your car by 7:00.',
    startsOn: day(9),
    endsOn: day(11),
    lat: 43.6098,
    lng: 3.8838,
    attributes: { effect: 'parking' },
  },
];

const howToApply = 'Send a CV and a short letter by e-mail, or leave them at the town hall’s front desk.';
const email = 'jobs@valmont.example';

const jobs = ({ day }: Demo): Draft[] => [
  {
    title: 'Gardener',
    place: 'Parks department',
    body: 'Join a team of five who look after the town’s parks, trees and sports grounds. A driving licence is needed.',
    startsOn: day(-4),
    endsOn: day(24),
    email,
    attributes: { contract: 'permanent', howToApply },
  },
  {
    title: 'Canteen assistant',
    place: 'Riverside school',
    body: 'Serve lunch and help the youngest children, four days a week in term time.',
    startsOn: day(-10),
    endsOn: day(8),
    email,
    attributes: { contract: 'fixedTerm', partTime: true, howToApply },
  },
  {
    title: 'Lifeguard',
    place: 'Les Prés swimming pool',
    startsOn: day(-2),
    endsOn: day(45),
    email,
    attributes: { contract: 'seasonal', howToApply },
  },
];

const found = [
  ['Three keys on a red ring', 'Covered market', 'keys', -1],
  ['Child’s blue raincoat', 'Les Prés playground', 'clothes', -5],
  ['Small framed picture', 'Bus shelter, place de la Gare', 'other', -8],
  ['Reading glasses in a green case', 'Library', 'glasses', -15],
] as const;

async function lostFound({ day, picture }: Demo): Promise<Draft[]> {
  const photoUrl = await picture('lost-found', 8);
  return found.map(([title, place, kind, when]) => ({
    title,
    place,
    startsOn: day(when),
    endsOn: day(when + 90),
    photoUrl: kind === 'other' ? photoUrl : null,
    attributes: {
      kind,
      collectAt: 'Town hall front desk, with proof of identity',
      returned: kind === 'glasses',
    },
  }));
}

export async function fillNotices(demo: Demo): Promise<void> {
  async function publish(feature: NoticeFeature, drafts: Draft[]): Promise<void> {
    for (const body of drafts) await demo.staff.call(staffNotices.create, { params: { feature }, body });
  }
  await publish('roadworks', roadworks(demo));
  await publish('jobs', jobs(demo));
  await publish('lost-found', await lostFound(demo));
}

import { proposeIdea, supportIdea } from '@belfry/core/ideas/api';
import { reviewIdea } from '@belfry/core/ideas/staffApi';
import type { Demo } from './demo';

const published = [
  {
    title: 'Benches along the river path',
    body: 'There is nowhere to sit between the old mill and the footbridge. My father would walk there every day if he could rest halfway.',
    answer: 'Agreed. Four benches go in this spring, two of them in the shade.',
    supporters: 18,
  },
  {
    title: 'A covered bike shelter at the station',
    body: 'The six racks are full by half past seven, and bikes stand in the rain all day.',
    supporters: 11,
  },
  {
    title: 'A book box on the market square',
    body: 'The old telephone box is empty. With three shelves, it could become a small free library.',
    supporters: 4,
  },
];

export async function fillIdeas({ staff, parent, guest }: Demo): Promise<void> {
  for (const [index, { answer, supporters, ...body }] of published.entries()) {
    const params = await (index === 0 ? parent : guest()).call(proposeIdea, { body });
    await staff.call(reviewIdea, { params, body: { status: 'published', answer } });
    const devices = [index === 1 ? parent : guest(), ...Array.from({ length: supporters - 1 }, guest)];
    await Promise.all(devices.map((device) => device.call(supportIdea, { params })));
  }
  await guest().call(proposeIdea, {
    body: {
      title: 'Open-air cinema in August',
      body: 'One evening a week in the school playground. Everyone brings a chair, and the associations sell drinks.',
    },
  });
}

import { staffNews } from '@belfry/core/news/staffApi';
import type { Demo } from './demo';

const items = [
  {
    daysAgo: 1,
    title: 'The riverside path is open again',
    body: 'After four months of work, you can walk and cycle from the old mill to Les Prés.\n\nThe path is now three metres wide, lit until 11 pm, and step-free from end to end. Twelve benches and two drinking fountains have been added along the way.\n\nThank you to the neighbours for their patience.',
  },
  {
    daysAgo: 3,
    title: 'School enrolment starts on Monday',
    body: 'Children who turn three this year can be enrolled at the town hall, without an appointment.\n\nBring your family record book, a proof of address and the child’s health record.',
  },
  {
    daysAgo: 8,
    title: 'Forty lime trees for the market square',
    body: 'Residents chose shade as their first wish for the square. Planting takes two weeks, and the market stays open throughout.',
  },
  {
    daysAgo: 15,
    title: 'The library opens on Sunday mornings',
    body: 'For a six-month trial, the library welcomes you on Sundays from 10:00 to 12:30, with story time at 11:00.',
  },
];

export async function fillNews(demo: Demo): Promise<void> {
  await Promise.all(
    items.map(async ({ daysAgo, ...item }, index) => {
      const imageUrl = index < 3 ? await demo.picture('news', index) : null;
      await demo.staff.call(staffNews.create, {
        body: { ...item, imageUrl, publishedAt: demo.at(-daysAgo, '09:30') },
      });
    }),
  );
}

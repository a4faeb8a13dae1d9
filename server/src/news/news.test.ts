import { getMe } from '@belfry/core/auth/api';
import { getNewsItem, listNews } from '@belfry/core/news/api';
import { staffNews } from '@belfry/core/news/staffApi';
import { after, DAY } from '@belfry/core/time/days';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test('residents get the latest news first, see each change at once, and nothing before its time', async ({
  town,
}) => {
  const resident = town.guest();
  const titles = async () => (await resident.call(listNews)).items.map(({ title }) => title);
  const publish = (title, publishedAt) =>
    town.staff.call(staffNews.create, { body: { title, body: 'Text', publishedAt } });
  expect(await titles()).toEqual([]);

  const today = await publish('Today');
  expect(today.authorId).toBe((await town.staff.call(getMe)).id);
  const yesterday = await publish('Yesterday', after(new Date(), -DAY));
  const tomorrow = await publish('Tomorrow', after(new Date(), DAY));
  await town.staff.call(staffNews.update, { params: yesterday, body: { title: 'Corrected', body: 'Text' } });
  expect(await titles()).toEqual(['Today', 'Corrected']);
  expect((await resident.attempt(getNewsItem, { params: tomorrow })).status).toBe(404);
  expect((await town.staff.call(staffNews.list, { query: { q: 'morrow' } })).items).toEqual([tomorrow]);

  await town.staff.call(staffNews.remove, { params: today });
  await town.setTime(tomorrow.publishedAt);
  expect(await titles()).toEqual(['Tomorrow', 'Corrected']);
});

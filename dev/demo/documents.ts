import type { DocumentInput } from '@belfry/core/documents/api';
import type { DocumentsKey } from '@belfry/core/documents/shelves';
import { staffDocuments } from '@belfry/core/documents/staffApi';
import { uploadPdf } from '@belfry/core/files/staffApi';
import type { Demo } from './demo';
import { writePdf } from './pdf';

export async function fillDocuments(demo: Demo): Promise<void> {
  const { staff, day } = demo;

  async function add(
    feature: DocumentsKey,
    offset: number,
    title: string,
    rest: Partial<DocumentInput>,
  ): Promise<void> {
    const pdf = rest.link
      ? undefined
      : await staff.call(uploadPdf, { query: { feature }, file: writePdf(title) });
    await staff.call(staffDocuments.create, {
      params: { feature },
      body: { title, day: day(offset), fileUrl: pdf?.url, ...rest },
    });
  }

  await add('council', 9, 'Agenda: the budget and the riverside path', { kind: 'agenda' });
  await add('council', -26, 'Minutes of the meeting', { kind: 'minutes' });
  await add('council', -26, 'Canteen prices by family income', { kind: 'decision', reference: 'D-41' });
  await add('council', -26, 'Repair of the belfry roof', { kind: 'decision', reference: 'D-42' });
  await add('council', -380, 'Grants to clubs and societies', {
    kind: 'decision',
    reference: 'D-7',
    link: 'https://valmont.example/council/d-7',
  });

  const issues = [
    'A year of works on the square',
    'Back to school',
    'Summer by the Aure',
    'The budget, explained',
  ];
  for (const [index, theme] of issues.entries()) {
    const coverUrl = await demo.picture('publications', index + 20);
    await add('publications', -4 - index * 125, `Valmont Mag: ${theme}`, {
      reference: `No. ${48 - index}`,
      coverUrl,
    });
  }

  await add('notice-board', -2, 'No parking on Place du Marché on fair days', {
    kind: 'order',
    reference: 'A-118',
    lastDay: day(58),
  });
  await add('notice-board', -9, 'Revision of the local development plan', {
    kind: 'inquiry',
    lastDay: day(21),
    link: 'https://valmont.example/inquiry',
  });
  await add('notice-board', -15, 'Building permit, 12 rue des Tilleuls', {
    kind: 'planning',
    lastDay: day(45),
  });
  await add('notice-board', -90, 'Summer limits on watering', { kind: 'order', lastDay: day(-30) });
}

import { walkFirstJourney } from './support/firstJourney';
import { test } from './support/fixtures';

test.use({ townOptions: { setUp: false } });

test('a new town sets itself up, imports its council and answers its first message', ({ open, town }) =>
  walkFirstJourney(open, town));

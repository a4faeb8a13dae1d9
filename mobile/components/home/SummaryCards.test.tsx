import { render, screen } from '@testing-library/react-native';
import { SummaryCards } from './SummaryCards';

jest.mock('expo-router', () => ({}));
jest.mock('@/registry/extensions', () => {
  const saying = (value) => () => ({ label: 'Next', value, href: '/' });
  const summaries = {
    waste: saying('Card of waste'),
    canteen: saying('Card of canteen'),
    events: () => null,
  };
  return { extensions: [{ summaries }, {}, { summaries: { officials: saying('Card of officials') } }] };
});

const cardsOf = (states) => (
  <SummaryCards tiles={Object.entries(states).map(([key, availability]) => ({ key, availability }))} />
);
const shown = () => screen.queryAllByText(/^Card of/).map((text) => text.props.children);

test('Home shows the first two cards in the resident’s order, of features that work and have one', () => {
  render(cardsOf({ news: 'on', events: 'on', canteen: 'on', officials: 'on', waste: 'on' }));
  expect(shown()).toEqual(['Card of canteen', 'Card of officials']);

  screen.rerender(cardsOf({ waste: 'on', canteen: 'paused', events: 'on', officials: 'on' }));
  expect(shown()).toEqual(['Card of waste', 'Card of officials']);
});

export const testCards = {
  succeeding: '4242 4242 4242 4242',
  declining: '4000 0000 0000 0002',
};
export type TestCard = keyof typeof testCards;

export const isCard = (card: TestCard, typed: string): boolean =>
  typed.replace(/\D/g, '') === testCards[card].replace(/\D/g, '');

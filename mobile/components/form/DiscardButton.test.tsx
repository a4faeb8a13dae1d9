import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { useApiForm } from '@/hooks/useApiForm';
import { useConfirmStore } from '@/store/confirmStore';
import { readDraft, writeDraft } from '@/store/draftStore';
import { DiscardButton } from './DiscardButton';
import { NumberField } from './NumberField';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const draft = { key: 'hall' };

function Form() {
  const form = useApiForm({ schema: z.object({}), initial: { floor: 1 }, draft, onSubmit: jest.fn() });
  return (
    <>
      <NumberField form={form} name="floor" label="Floor" />
      <NumberField form={form} name="seats" label="Seats" />
      <DiscardButton form={form} />
    </>
  );
}

test('discarding a draft that the form opened with empties the fields that have no first value too', async () => {
  const shown = () => ['Floor', 'Seats'].map((label) => screen.getByLabelText(label).props.value);
  writeDraft(draft, { floor: 2, seats: 80 });
  render(<Form />);
  expect(shown()).toEqual(['2', '80']);

  fireEvent.press(screen.getByRole('button', { name: 'Discard this draft' }));
  await act(async () => useConfirmStore.getState().asking.answer(true));
  expect([shown(), readDraft(draft), screen.queryByRole('button')]).toEqual([['1', ''], undefined, null]);
});

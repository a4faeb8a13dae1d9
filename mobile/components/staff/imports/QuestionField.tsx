import type { Question } from '@belfry/core/imports/staffApi';
import type { ReactNode } from 'react';
import { Chips } from '../../Chips';
import { Field } from '../../form/Field';
import { Select } from '../../Select';

const MOST_CHIPS = 6;

interface Props {
  question: Question;
  onAnswer(key: string, value: string): void;
}

export function QuestionField({ question: { key, text, choices, answer }, onAnswer }: Props): ReactNode {
  const Control = choices.length > MOST_CHIPS ? Select : Chips;
  return (
    <Field label={text}>
      <Control<string>
        label={text}
        options={choices}
        value={answer ?? undefined}
        onChange={(value) => onAnswer(key, value)}
      />
    </Field>
  );
}

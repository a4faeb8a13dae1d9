import type { Question } from '@belfry/core/imports/staffApi';
import type { ReactNode } from 'react';
import { Choice } from '../../Choice';
import { Field } from '../../form/Field';

interface Props {
  question: Question;
  onAnswer(key: string, value: string): void;
}

export function QuestionField({ question: { key, text, choices, answer }, onAnswer }: Props): ReactNode {
  return (
    <Field label={text}>
      <Choice<string>
        label={text}
        options={choices}
        value={answer ?? undefined}
        onChange={(value) => onAnswer(key, value)}
      />
    </Field>
  );
}

import { Refusal } from '../api/refusal';

export function wrongCode(): Refusal {
  const text = {
    en: 'This code is wrong or has expired. Check it, or ask for a new one.',
    fr: 'Ce code est incorrect ou a expiré. Vérifiez-le, ou demandez-en un nouveau.',
  };
  return new Refusal(400, 'wrong_code', text, (language) => ({ code: text[language] }));
}

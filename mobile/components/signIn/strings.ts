import { defineStrings } from '@/services/i18n';

export const signInStrings = defineStrings('signIn', {
  en: {
    anotherAddress: 'Use another address',
    anotherCode: 'Send a new code',
    code: 'Six-digit code',
    codeSent: 'We sent a code to {{email}}. It lasts 10 minutes.',
    email: 'E-mail address',
    expired: 'Your session has ended. Sign in again to carry on.',
    intro: 'There is no password: we e-mail you a code.',
    newCodeSent: 'A new code is on its way',
    sendCode: 'Send me a code',
    title: 'Sign in',
  },
  fr: {
    anotherAddress: 'Changer d’adresse',
    anotherCode: 'Renvoyer un code',
    code: 'Code à six chiffres',
    codeSent: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
    email: 'Adresse e-mail',
    expired: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    intro: 'Pas de mot de passe : nous vous envoyons un code par e-mail.',
    newCodeSent: 'Un nouveau code est en route',
    sendCode: 'Recevoir un code',
    title: 'Se connecter',
  },
});

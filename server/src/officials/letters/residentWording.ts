import type { Language } from '@belfry/core/i18n/language';

const en = {
  /** Each is a mail's subject and a notification's title. */
  headings: {
    received: 'Your message has been received',
    confirmed: 'Your address is confirmed',
    answered: 'Your message has been answered',
    transferred: 'Your message has been passed on',
    handed_to_team: 'Your message is with the town hall team',
    closed: 'Your message has been closed',
    consent: 'Your message needs your decision',
    not_sent: 'Your e-mail could not be passed on',
    left_out: 'Part of your e-mail could not be passed on',
  },
  news: {
    confirmed: () =>
      'Thank you for confirming your address. The link below opens your conversation on any device.',
    transferred: (official: string) => `Your message has been passed on to ${official}.`,
    handed_to_team: () => 'Your message has been handed to the town hall team, who will answer it.',
    closed: (official: string) =>
      `Your message to ${official} has been closed. If you still need an answer, add to it.`,
    not_sent: () =>
      'Your e-mail was not added to the conversation: it held no text of your own and no photo or PDF that we could read, or was far too long.',
    left_out: () =>
      'Some attachments of your e-mail could not be passed on. Only photos and PDFs of up to 10 MB each can be.',
  },
  received: (official: string, ref: string) =>
    `Your message to ${official} has been received. Its reference is ${ref}.`,
  due: (day: string) => `You should have an answer by ${day}.`,
  enterCode:
    'To confirm that this address is yours, enter this code in the app. The answer is sent either way.',
  answeredBy: (name: string, ref: string) => `${name} has answered your message ${ref}.`,
  answeredByPhone: (ref: string) => `The town hall has noted that your message ${ref} was answered by phone.`,
  team: 'The town hall team',
  attachments: (names: string) => `Attached, to open in the app: ${names}`,
  consentReasons: {
    transfer: (official: string) =>
      `Someone other than ${official} may be better placed to answer your personal message.`,
    departure: (official: string) =>
      `${official} has left office, and can no longer answer your personal message.`,
    address_change: (official: string) =>
      `The town hall has changed or removed the address at which ${official} got your personal message.`,
    undeliverable: (official: string) => `Your personal message could not be delivered to ${official}.`,
  },
  consentTo: {
    team: () => 'The town hall team can take it over, but will read it only if you agree, in the app.',
    personal: (official: string) => `It can be sent to ${official}, but only if you agree, in the app.`,
  },
  yourMessage: (subject: string) => `Your message was about “${subject}”.`,
  replyByMail: 'To add something, reply to this e-mail, or open My messages in the app.',
  replyInApp:
    'To add something, open My messages in the app. A reply to this e-mail is not added to the conversation.',
  open: 'Open the conversation',
  notYou: 'If you did not write to the town, someone else gave your address. You can stop these e-mails.',
  notMe: 'This wasn’t me',
};

const fr: typeof en = {
  headings: {
    received: 'Votre message a bien été reçu',
    confirmed: 'Votre adresse est confirmée',
    answered: 'Votre message a reçu une réponse',
    transferred: 'Votre message a été transmis',
    handed_to_team: 'Votre message est confié à l’équipe de la mairie',
    closed: 'Votre message a été clos',
    consent: 'Votre message attend votre décision',
    not_sent: 'Votre e-mail n’a pas pu être transmis',
    left_out: 'Une partie de votre e-mail n’a pas pu être transmise',
  },
  news: {
    confirmed: () =>
      'Merci d’avoir confirmé votre adresse. Le lien ci-dessous ouvre votre conversation sur tout appareil.',
    transferred: (official) => `Votre message a été transmis à ${official}.`,
    handed_to_team: () => 'Votre message a été confié à l’équipe de la mairie, qui y répondra.',
    closed: (official) =>
      `Votre message à ${official} a été clos. Si vous attendez encore une réponse, complétez-le.`,
    not_sent: () =>
      'Votre e-mail n’a pas été ajouté à la conversation : il ne contenait ni texte de votre part, ni photo ou PDF lisible, ou bien il était beaucoup trop long.',
    left_out: () =>
      'Certaines pièces jointes de votre e-mail n’ont pas pu être transmises. Seuls les photos et les PDF de 10 Mo au plus peuvent l’être.',
  },
  received: (official, ref) => `Votre message à ${official} a bien été reçu. Sa référence est ${ref}.`,
  due: (day) => `Vous devriez avoir une réponse d’ici le ${day}.`,
  enterCode:
    'Pour confirmer que cette adresse est la vôtre, saisissez ce code dans l’application. La réponse vous sera envoyée dans tous les cas.',
  answeredBy: (name, ref) => `${name} a répondu à votre message ${ref}.`,
  answeredByPhone: (ref) => `La mairie a noté que votre message ${ref} a reçu une réponse par téléphone.`,
  team: 'L’équipe de la mairie',
  attachments: (names) => `En pièce jointe, à ouvrir dans l’application : ${names}`,
  consentReasons: {
    transfer: (official) =>
      `Votre message personnel à ${official} pourrait être mieux traité par quelqu’un d’autre.`,
    departure: (official) =>
      `${official} a quitté ses fonctions, et ne peut plus répondre à votre message personnel.`,
    address_change: (official) =>
      `La mairie a modifié ou retiré l’adresse à laquelle ${official} a reçu votre message personnel.`,
    undeliverable: (official) => `Votre message personnel n’a pas pu être remis à ${official}.`,
  },
  consentTo: {
    team: () =>
      'L’équipe de la mairie peut s’en charger, mais ne le lira qu’avec votre accord, à donner dans l’application.',
    personal: (official) =>
      `Il peut être envoyé à ${official}, mais seulement avec votre accord, à donner dans l’application.`,
  },
  yourMessage: (subject) => `Votre message avait pour objet « ${subject} ».`,
  replyByMail: 'Pour ajouter quelque chose, répondez à cet e-mail ou ouvrez Mes messages dans l’application.',
  replyInApp:
    'Pour ajouter quelque chose, ouvrez Mes messages dans l’application. Une réponse à cet e-mail n’est pas ajoutée à la conversation.',
  open: 'Ouvrir la conversation',
  notYou:
    'Si vous n’avez pas écrit à la commune, quelqu’un d’autre a donné votre adresse. Vous pouvez arrêter ces e-mails.',
  notMe: 'Ce n’était pas moi',
};

export const residentWording: Record<Language, typeof en> = { en, fr };

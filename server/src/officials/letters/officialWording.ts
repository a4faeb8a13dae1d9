import type { Language } from '@belfry/core/i18n/language';

const en = {
  news: {
    new: 'A resident has written to you through the town’s app.',
    transferred: 'A resident’s message has been passed on to you.',
    followed_up: 'The resident has added to their message.',
    reopened: 'The resident says that the answer below did not settle their question.',
    consent_refused: 'The resident prefers that you alone read their message, so it stays with you.',
    reminder: 'This message is still waiting for your answer.',
  },
  notices: {
    renewed: 'Here is the fresh link that you asked for.',
    held: 'An e-mail in this conversation has been held back. Open the conversation to release or discard it.',
    not_sent:
      'Nothing was sent to the resident: your e-mail held no text of your own and no photo or PDF that we could read, or was far too long.',
  },
  from: (sender: string) => `Written by ${sender}`,
  addressStates: {
    confirmed: 'address confirmed',
    unconfirmed: 'address not confirmed',
    stopped: 'the owner of this address says that they did not write',
  },
  about: (subject: string) => `About “${subject}”`,
  personalSubject: 'A personal message from a resident',
  resident: 'The resident',
  team: 'The town hall team',
  byPhone: 'Answered by phone.',
  attachment: (name: string) => `Attachment: ${name}`,
  due: (day: string) => `An answer is expected by ${day}.`,
  readers: {
    team: 'The town hall team can read and answer it too.',
    personal: 'It is personal: the town hall team cannot read it.',
  },
  replyByMail: 'Reply to this e-mail, and what you write goes to the resident. They never see your address.',
  replyByLink: 'Do not reply to this e-mail: it would not reach the resident. Use the link to answer.',
  open: 'Open the conversation',
  keepLink:
    'There you can answer, hand it on or report abuse. The link is yours alone: do not forward this e-mail.',
  receiptSubject: 'Your answer was sent',
  receipt: 'Your answer has been sent to the resident, as follows.',
  leftOut: (names: string) =>
    `Not sent, because only ten photos or PDFs of up to 10 MB each can be: ${names}`,
  reminderSubject: (count: number) => `${count} residents’ messages are waiting for your answer`,
  reminder:
    'These messages are waiting for you. Use the links to answer: a reply to this reminder is not read.',
  dueOn: (ref: string, day: string) => `${ref}, due ${day}`,
  lateSince: (ref: string, day: string) => `${ref}, late: it was due ${day}`,
  changeSubject: 'How residents’ messages reach you has changed',
  addressChanged: (address: string) =>
    `Residents’ messages for you now go to ${address}, and no longer to this address.`,
  addressRemoved: 'Residents’ messages for you no longer go to this address.',
  handlingChanged: {
    team: 'From now on, the town hall team reads new messages for you too, and may answer them.',
    personal: 'From now on, you alone read new messages for you.',
  },
  changedBy: (name: string) =>
    `This change was made by ${name}. It opens no earlier personal message. If you did not expect it, tell the town hall.`,
};

const fr: typeof en = {
  news: {
    new: 'Un habitant vous a écrit depuis l’application de la commune.',
    transferred: 'Le message d’un habitant vous a été transmis.',
    followed_up: 'L’habitant a complété son message.',
    reopened: 'L’habitant indique que la réponse ci-dessous ne règle pas sa question.',
    consent_refused: 'L’habitant préfère que personne d’autre ne lise son message : il vous reste confié.',
    reminder: 'Ce message attend toujours votre réponse.',
  },
  notices: {
    renewed: 'Voici le nouveau lien que vous avez demandé.',
    held: 'Un e-mail de cette conversation a été retenu. Ouvrez la conversation pour le transmettre ou l’écarter.',
    not_sent:
      'Rien n’a été envoyé à l’habitant : votre e-mail ne contenait ni texte de votre part, ni photo ou PDF lisible, ou bien il était beaucoup trop long.',
  },
  from: (sender) => `Écrit par ${sender}`,
  addressStates: {
    confirmed: 'adresse confirmée',
    unconfirmed: 'adresse non confirmée',
    stopped: 'le titulaire de cette adresse dit ne pas avoir écrit',
  },
  about: (subject) => `Au sujet de « ${subject} »`,
  personalSubject: 'Message personnel d’un habitant',
  resident: 'L’habitant',
  team: 'L’équipe de la mairie',
  byPhone: 'Réponse donnée par téléphone.',
  attachment: (name) => `Pièce jointe : ${name}`,
  due: (day) => `Une réponse est attendue d’ici le ${day}.`,
  readers: {
    team: 'L’équipe de la mairie peut aussi le lire et y répondre.',
    personal: 'Ce message est personnel : l’équipe de la mairie ne peut pas le lire.',
  },
  replyByMail:
    'Répondez à cet e-mail : votre texte sera transmis à l’habitant, qui ne verra jamais votre adresse.',
  replyByLink:
    'Ne répondez pas à cet e-mail : l’habitant ne le recevrait pas. Utilisez le lien pour répondre.',
  open: 'Ouvrir la conversation',
  keepLink:
    'Vous pourrez y répondre, passer la main ou signaler un abus. Ce lien vous est réservé : ne transférez pas cet e-mail.',
  receiptSubject: 'Votre réponse a été envoyée',
  receipt: 'Votre réponse a été envoyée à l’habitant, telle que ci-dessous.',
  leftOut: (names) => `Non envoyé, car seuls dix photos ou PDF de 10 Mo au plus peuvent l’être : ${names}`,
  reminderSubject: (count) => `${count} messages d’habitants attendent votre réponse`,
  reminder:
    'Ces messages vous attendent. Utilisez les liens pour répondre : une réponse à ce rappel n’est pas lue.',
  dueOn: (ref, day) => `${ref}, pour le ${day}`,
  lateSince: (ref, day) => `${ref}, en retard : réponse attendue le ${day}`,
  changeSubject: 'La façon dont les messages des habitants vous parviennent a changé',
  addressChanged: (address) =>
    `Les messages qui vous sont destinés vont désormais à ${address}, et non plus à cette adresse.`,
  addressRemoved: 'Les messages qui vous sont destinés ne sont plus envoyés à cette adresse.',
  handlingChanged: {
    team: 'Désormais, l’équipe de la mairie lit aussi vos nouveaux messages, et peut y répondre.',
    personal: 'Désormais, personne d’autre que vous ne lit vos nouveaux messages.',
  },
  changedBy: (name) =>
    `Ce changement a été fait par ${name}. Il n’ouvre aucun message personnel antérieur. S’il vous surprend, prévenez la mairie.`,
};

export const officialWording: Record<Language, typeof en> = { en, fr };

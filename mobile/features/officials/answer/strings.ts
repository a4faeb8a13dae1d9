import { defineStrings } from '@/services/i18n';

export const answerStrings = defineStrings('answerPage', {
  en: {
    abusive:
      'This conversation is closed as abuse, and its sender can no longer write to you. The town hall team can undo this.',
    answerHint: 'The resident gets it in the app and by e-mail, and never sees your address.',
    answered: 'The resident has an answer. You can add to it below.',
    block: 'Block as abuse',
    blockAction: 'Block',
    blockBody: 'The conversation is closed, and its sender can no longer write to you.',
    blockTitle: 'Block this sender?',
    colleague_personal:
      'This message is personal, so the resident is asked first. If they agree, it goes to your colleague and this link stops working.',
    colleague_team:
      'Your colleague gets the conversation by e-mail, the resident is told, and this link stops working.',
    expired: 'This link has expired',
    expiredHint:
      'Links last a limited time, to protect residents’ messages. We can send a fresh one to your mailbox.',
    from: 'From {{sender}} ({{state}})',
    handOver: 'Hand over',
    notForYou: 'Not for you?',
    readBy_personal: 'Personal: the town hall team cannot read it',
    readBy_team: 'The town hall team can read and answer it too',
    renew: 'E-mail me a fresh link',
    renewed: 'A fresh link is on its way',
    renewedHint: 'Look in the mailbox that received this one.',
    revoked: 'This message is no longer with you',
    revokedHint:
      'It has been handed on or erased, or this link was withdrawn. There is nothing for you to do.',
    team_personal:
      'This message is personal, so the resident is asked first. The team can read it only if they agree.',
    team_team: 'The team will answer in your place. You can still answer too.',
    teamTitle: 'Hand this to the town hall team?',
    to: 'Message to {{name}}',
    toColleague: 'Hand to a colleague',
    toTeam: 'Hand to the town hall team',
    withTeam: 'The town hall team has taken this on. You can still answer.',
  },
  fr: {
    abusive:
      'Cette conversation est close pour abus, et son auteur ne peut plus vous écrire. L’équipe de la mairie peut revenir sur ce blocage.',
    answerHint: 'L’habitant la reçoit dans l’application et par e-mail, sans jamais voir votre adresse.',
    answered: 'L’habitant a une réponse. Vous pouvez la compléter ci-dessous.',
    block: 'Bloquer pour abus',
    blockAction: 'Bloquer',
    blockBody: 'La conversation est close, et son auteur ne peut plus vous écrire.',
    blockTitle: 'Bloquer cet expéditeur ?',
    colleague_personal:
      'Ce message est personnel : l’habitant est d’abord consulté. S’il accepte, votre collègue le reçoit et ce lien cesse de fonctionner.',
    colleague_team:
      'Votre collègue reçoit la conversation par e-mail, l’habitant est prévenu et ce lien cesse de fonctionner.',
    expired: 'Ce lien a expiré',
    expiredHint:
      'Les liens ont une durée limitée, pour protéger les messages des habitants. Nous pouvons vous en envoyer un nouveau.',
    from: 'De {{sender}} ({{state}})',
    handOver: 'Confier',
    notForYou: 'Ce n’est pas pour vous ?',
    readBy_personal: 'Personnel : l’équipe de la mairie ne peut pas le lire',
    readBy_team: 'L’équipe de la mairie peut aussi le lire et y répondre',
    renew: 'M’envoyer un nouveau lien',
    renewed: 'Un nouveau lien arrive',
    renewedHint: 'Consultez la boîte qui a reçu celui-ci.',
    revoked: 'Ce message ne vous est plus confié',
    revokedHint: 'Il a été transmis ou effacé, ou ce lien a été retiré. Vous n’avez rien à faire.',
    team_personal:
      'Ce message est personnel : l’habitant est d’abord consulté. L’équipe ne le lira qu’avec son accord.',
    team_team: 'L’équipe répondra à votre place. Vous pourrez toujours répondre aussi.',
    teamTitle: 'Confier ce message à l’équipe de la mairie ?',
    to: 'Message à {{name}}',
    toColleague: 'Confier à un autre élu',
    toTeam: 'Confier à l’équipe de la mairie',
    withTeam: 'L’équipe de la mairie s’en occupe. Vous pouvez toujours répondre.',
  },
});

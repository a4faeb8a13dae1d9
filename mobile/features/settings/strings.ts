import { defineStrings } from '@/services/i18n';

export const settingsStrings = defineStrings('settings', {
  en: {
    account: 'Account',
    console: 'Staff console',
    consoleHint: 'Answer, publish and set up',
    language: 'Language',
    parent: 'Signed in as a parent',
    signIn: 'Sign in',
    signInHint: 'Only parents and town staff need an account',
    signOut: 'Sign out',
    signOutEverywhere: 'Sign out on all devices',
    staff: 'Signed in as town staff',
    version: 'Belfry {{version}}',
  },
  fr: {
    account: 'Compte',
    console: 'Console de la mairie',
    consoleHint: 'Répondre, publier et configurer',
    language: 'Langue',
    parent: 'Connecté en tant que parent',
    signIn: 'Se connecter',
    signInHint: 'Seuls les parents et les agents ont besoin d’un compte',
    signOut: 'Se déconnecter',
    signOutEverywhere: 'Déconnecter tous mes appareils',
    staff: 'Connecté en tant qu’agent de la mairie',
    version: 'Belfry {{version}}',
  },
});

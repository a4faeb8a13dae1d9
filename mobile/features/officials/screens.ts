import { lazy, type ComponentType } from 'react';

// A browser fetches whatever two routes share with the first screen. Behind one import, these share nothing.
const screen = (name: keyof typeof import('./screenBundle')): ComponentType =>
  lazy(async () => ({ default: (await import('./screenBundle'))[name] }));

export const OfficialsScreen = screen('OfficialsScreen');
export const OfficialScreen = screen('OfficialScreen');
export const MessagesScreen = screen('MessagesScreen');
export const ConversationScreen = screen('ConversationScreen');
export const OpenLinkScreen = screen('OpenLinkScreen');
export const NotMeScreen = screen('NotMeScreen');
export const AnswerScreen = screen('AnswerScreen');

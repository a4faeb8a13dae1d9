import { createElement, lazy, type ComponentType } from 'react';

// A browser fetches whatever two routes share with the first screen. Behind one import, these share nothing.
function screen(name: keyof typeof import('./screenBundle')): ComponentType {
  const Loaded = lazy(async () => ({ default: (await import('./screenBundle'))[name] }));
  // The router makes each route lazy too, and React takes no lazy component directly inside another.
  return function Route() {
    return createElement(Loaded);
  };
}

export const OfficialsScreen = screen('OfficialsScreen');
export const OfficialScreen = screen('OfficialScreen');
export const MessagesScreen = screen('MessagesScreen');
export const ConversationScreen = screen('ConversationScreen');
export const OpenLinkScreen = screen('OpenLinkScreen');
export const NotMeScreen = screen('NotMeScreen');
export const AnswerScreen = screen('AnswerScreen');

import { pickLanguage, type Language } from '@belfry/core/i18n/language';
import { getLocales } from 'expo-localization';
import { savedStore } from './savedStore';

const systemLanguage = pickLanguage(getLocales().map((locale) => locale.languageTag)) ?? 'en';

const useLanguageStore = savedStore<{ chosen: Language | null }>('language', { chosen: null });

export const chooseLanguage = (chosen: Language): void => void useLanguageStore.setState({ chosen });

export const currentLanguage = (): Language => useLanguageStore.getState().chosen ?? systemLanguage;

export const useLanguage = (): Language => useLanguageStore((state) => state.chosen ?? systemLanguage);

import { createContext, use } from 'react';

import type { Language, Messages } from './messages';

export const LanguageContext = createContext<Language>('pt');

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** Selects the current language from a dictionary or a `LocalizedText`. */
export function useMessages<Dictionary>(messages: Messages<Dictionary>): Dictionary {
  return messages[useLanguage()];
}

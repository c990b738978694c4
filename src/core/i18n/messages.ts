export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A dictionary in every language. An entry with parameters or plural forms is a function. */
export type Messages<Dictionary> = Readonly<Record<Language, Dictionary>>;

/** A rider-facing text in the published files. */
export type LocalizedText = Messages<string>;

/** The `en` dictionary defines the type, so a key missing from `pt` fails to compile. */
export function defineMessages<Dictionary>(messages: {
  readonly en: Dictionary;
  readonly pt: NoInfer<Dictionary>;
}): Messages<Dictionary> {
  return messages;
}

/** Returns the first supported language among the phone's `languageTags`, else English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const language = LANGUAGES.find((candidate) => languageTag.split('-')[0] === candidate);
    if (language !== undefined) return language;
  }
  return 'en';
}

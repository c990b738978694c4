const UNBUNDLED_CHARACTER_PATTERN = /[^\x20-\x7e\xa0-\xff]/gu;

/**
 * Rewrites `text` with the bundled glyphs, code points 0 to 255. On a phone, one character
 * outside them keeps its whole tile from being drawn.
 */
export function toMapLabel(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[‘’]/g, "'")
    .replace(UNBUNDLED_CHARACTER_PATTERN, (character) =>
      character.normalize('NFKD').replace(UNBUNDLED_CHARACTER_PATTERN, ''),
    );
}

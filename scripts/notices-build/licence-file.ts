export interface LicenceFile {
  /** One line for each holder. */
  readonly copyright: string;
  /** The terms, with one line for each paragraph so that a phone can wrap them. */
  readonly text: string;
}

/** The first words of the MIT, ISC, BSD and Open Font licences. */
const TERMS_START_PATTERN = /^(Permission (is|to)|Redistribution and use|This Font Software)/m;
const COPYRIGHT_LINE_PATTERN = /Copyright .*/g;

/** Separates the holders from the terms. A licence of another kind stays whole in `text`. */
export function parseLicenceFile(content: string): LicenceFile {
  const termsIndex = Math.max(0, content.search(TERMS_START_PATTERN));
  const copyrightLines = content.slice(0, termsIndex).match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = content
    .slice(termsIndex)
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    text: paragraphs.join('\n\n'),
  };
}

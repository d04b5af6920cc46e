const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const PERIODS_BETWEEN_INITIALS = /\b([a-z])\.(?=[a-z]\b)/g;
// Everything but ASCII letters and digits, and the Unicode blocks of the non-Latin scripts.
const SEPARATORS = /[^a-z0-9\u0370-\u1fff\u3040-\ud7af]+/g;
// These letters have no Unicode decomposition.
const ASCII_BY_LETTER = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i'};
const DIGRAPH_BY_UMLAUT = {ä: 'ae', ö: 'oe', ü: 'ue'};

/** Returns the words of `text` in lower case and without accents, joined by single spaces. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ßæœøđłı]/g, letter => ASCII_BY_LETTER[letter])
    .replace(PERIODS_BETWEEN_INITIALS, '$1')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the normalized spellings of `name`: "grodner" and "groedner" for Grödner. */
export function listSpellings(name) {
  const withDigraphs = name.replace(/[äöü]/gi, umlaut => DIGRAPH_BY_UMLAUT[umlaut.toLowerCase()]);
  return (withDigraphs === name ? [name] : [name, withDigraphs]).map(normalizeText);
}

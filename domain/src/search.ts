import { dialledNumber, visibleText } from './pasted-text';

/** Accents, punctuation, symbols and emoji. */
const IGNORED =
  /[\u0300-\u036f\u064b-\u065f\ufe00-\ufe0f]|[!-/:-@[-`{-\u00bf\u02b0-\u02ff\u2000-\u2bff\ufeff\u{1f000}-\u{1faff}]/gu;
/** Letters with a hook or stroke, which Unicode does not take apart, and what people type for them. */
const SPECIAL_LETTERS = 'ɓɗɖđðɛǝəƙłŋɔøƴıςħŧ';
const PLAIN_LETTERS = 'bddddeeeklnooyiσht';

/**
 * The form in which texts are compared. A number is joined to what precedes it, so `LG 1001` and
 * `LG-1001` are alike. PostgreSQL's `search_form` gives stored text the same form.
 */
export function searchForm(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[SPECIAL_LETTERS.indexOf(letter)] ?? letter)
    .replace(/ß/g, 'ss')
    .replace(IGNORED, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=\d)/g, '');
}

/** Fewer characters would find strangers' phone numbers beside the code that was meant. */
const SHORTEST_NUMBER = 7;

/** A number that is long enough to begin with a country code. */
const INTERNATIONAL = /^(?:\+|00|(?=\d{12}))(?=[1-9]\d{9})/;
const COUNTRY_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** What the local and the international way of writing a phone number share. */
export function nationalPart(number: string): string {
  const local = INTERNATIONAL.test(number)
    ? number.replace(INTERNATIONAL, '').replace(COUNTRY_CODE, '')
    : number;
  return local.replace(/^0(?=\d)/, '');
}

export interface SearchTerm {
  /** In search form. A record matches if each term is part of one of its words. */
  text: string;
  /** Whether it is also sought in phone numbers and long references. */
  inNumbers: boolean;
}

export function searchTermsOf(typed: string, shortestNumber = SHORTEST_NUMBER): SearchTerm[] {
  const words = visibleText(typed)
    .normalize('NFKC')
    .replace(/(?<!\S)[+(]*\d[\d\s().\u2010-\u2015-]*\d/g, dialledNumber)
    .split(/[\s,;]+/);
  return words.flatMap((word) => {
    const inNumbers = searchForm(word).length >= shortestNumber;
    const sought = inNumbers && /^\+?\d+$/.test(word) ? nationalPart(word) : word;
    const parts = searchForm(sought.replace(/[&./:_\u2010-\u2015-]/g, ' ')).split(' ');
    return parts.filter(Boolean).map((text) => ({ text, inNumbers }));
  });
}

interface Searchable {
  texts: readonly (string | null | undefined)[];
  phone?: string | null;
}

/** The server's search, for records that the phone already holds. An empty search matches all. */
export function matchesSearch(
  typed: string,
  { texts, phone }: Searchable,
  shortestNumber?: number,
): boolean {
  const words = texts.map((text) => searchForm(text ?? '')).join(' ');
  return searchTermsOf(typed, shortestNumber).every(
    ({ text, inNumbers }) => words.includes(text) || (inNumbers && phone?.includes(text)),
  );
}

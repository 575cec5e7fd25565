/** Direction marks, zero-width spaces and soft hyphens. Joiners stay: emoji and Persian need them. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NO_BREAK_SPACE = /[\u00a0\u2007\u202f]/g;

/** What a person sees of a text, without the marks and spaces that copying brings along. */
export function visibleText(pasted: string): string {
  return pasted.replace(INVISIBLE, '').replace(NO_BREAK_SPACE, ' ').trim();
}

/** A phone number as it is dialled: without grouping, and without a `(0)` after its country code. */
export function dialledNumber(written: string): string {
  return visibleText(written)
    .replace(/(\d\W*)\(0\)/, '$1')
    .replace(/[\s().\u2010-\u2015-]/g, '');
}

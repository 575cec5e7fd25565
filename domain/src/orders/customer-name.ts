const TITLE =
  'mr|mrs|ms|miss|mx|dr|prof|sir|madam|rev|pastor|chief|engr|barr|hon|alhaji|alhaja|hajia|mallam';
const LEADING_TITLES = new RegExp(`^(?:\\(?(?:${TITLE})[.)&\\s]+)+`, 'i');

/** `Dr. (Mrs.) Ada Obi` is Ada. */
export function firstNameOf(name: string): string {
  return name.replace(LEADING_TITLES, '').split(/\s/)[0] || name;
}

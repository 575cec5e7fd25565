import { inPlainWords, withFallback } from '@delivery-ops/domain';
import type { Look, Mark } from './Icon';

/** For a value that only a newer server knows. */
const plainMark: Mark = { icon: 'ellipse-outline', tone: 'grey' };

export function markTable<Key extends string>(marks: Record<Key, Mark>): Record<Key, Mark> {
  return withFallback(marks, () => plainMark);
}

export function lookTable<Key extends string>(looks: Record<Key, Look>): Record<Key, Look> {
  return withFallback(looks, (value) => ({ ...plainMark, label: inPlainWords(value) }));
}

import type { ReactElement } from 'react';
import { Text } from './Text';

/** As many characters as a card on the narrowest phone holds at full size. */
const FULL_SIZE_CHARACTERS = 18;

/** A headline count or amount. A long one is set smaller, so that it never breaks in two. */
export function Figure({ value }: { value: string }): ReactElement {
  return (
    <Text tabular variant={value.length > FULL_SIZE_CHARACTERS ? 'title' : 'figure'}>
      {value}
    </Text>
  );
}

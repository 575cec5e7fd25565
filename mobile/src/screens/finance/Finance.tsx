import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';

export function Finance(): ReactElement {
  return (
    <Page>
      <Text variant="caption" role="heading">
        Bill payments
      </Text>
    </Page>
  );
}

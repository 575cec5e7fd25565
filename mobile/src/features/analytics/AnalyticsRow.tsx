import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../services/navigation';

export function AnalyticsRow(): ReactElement {
  const navigator = useNavigator();
  return (
    <RowGroup caption="Growth">
      <Row
        icon="bar-chart-outline"
        label="Analytics"
        detail="The last 7, 30 or 90 days"
        onPress={() => navigator.navigate('Analytics')}
      />
    </RowGroup>
  );
}

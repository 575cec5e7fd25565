import type { StaffAlert } from '@delivery-ops/domain';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useList } from '../../api/reads';
import { Card } from '../../components/Card';
import { Icon, IconSquare } from '../../components/Icon';
import { Text } from '../../components/Text';
import { alertLook } from '../../features/alerts/looks';
import { dismissSummary } from '../../features/alerts/notifier';
import { useOpenAlerts } from '../../features/alerts/open-alerts';
import { RecordList } from '../../features/loading/RecordList';
import { useAge } from '../../features/time/hooks';
import { openRecord } from '../../services/navigation';

function AlertRow({ alert }: { alert: StaffAlert }): ReactElement {
  const { category, title, message, entityType, entityId, raisedAt } = alert;
  const { icon, tone } = alertLook(category);
  const age = useAge(raisedAt);
  return (
    <Card
      onPress={entityId ? () => openRecord(entityType, entityId) : undefined}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <IconSquare icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="small">{message}</Text>
        <Text variant="small" tone="secondary">
          {age}
        </Text>
      </View>
      {entityId ? <Icon name="chevron-forward" size={16} /> : null}
    </Card>
  );
}

export function Alerts(): ReactElement {
  const list = useList('listAlerts', { query: {} });
  const countedByBell = useOpenAlerts()?.items;
  useEffect(dismissSummary, []);
  return (
    <RecordList
      list={{ ...list, data: list.data ?? countedByBell }}
      renderRow={(alert) => <AlertRow alert={alert} />}
      empty={{
        icon: 'notifications-outline',
        title: 'No open alerts',
        message: 'An alert stays here until its cause is gone.',
      }}
    />
  );
}

import type { AlertGroup } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, IconSquare } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useStaff } from '../../store/session';
import { useAge } from '../time/hooks';
import { alertMarks } from './looks';
import { openerOf } from './targets';

export function AlertRow({ alert }: { alert: AlertGroup }): ReactElement {
  const { category, title, message, raisedAt } = alert;
  const open = openerOf(useStaff().role, alert);
  const age = useAge(raisedAt);
  return (
    <Card onPress={open} className="flex-row items-center gap-3 px-4 py-3">
      <IconSquare {...alertMarks[category]} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="small">{message}</Text>
        <Text variant="small" tone="secondary">
          {age}
        </Text>
      </View>
      {open && <Icon name="chevron-forward" size={16} />}
    </Card>
  );
}

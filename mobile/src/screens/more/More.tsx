import { can, roleLabels } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/RowGroup';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { APP_VERSION } from '../../config/settings';
import { PermissionNotice } from '../../features/alerts/PermissionNotice';
import { AnalyticsRow } from '../../features/analytics/AnalyticsRow';
import { signOut } from '../../features/sign-in/sign-out';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

export function More({ navigation }: ScreenProps<'More'>): ReactElement {
  const { displayName, email, role } = useStaff();
  const getsAlerts = can(role, 'alerts.receive');
  const managesStaff = can(role, 'staff.manage');
  const readsAudit = can(role, 'audit.read');
  return (
    <Page>
      {getsAlerts && <PermissionNotice />}
      <Card className="flex-row items-center gap-4 p-4">
        <Avatar name={displayName} size={60} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="heading">{displayName}</Text>
          <Text variant="small" tone="secondary" className="mb-1 max-w-full">
            {email}
          </Text>
          <StatusChip tone="brand" label={roleLabels[role]} />
        </View>
      </Card>
      <AnalyticsRow />
      <RowGroup caption="Administration">
        {managesStaff && (
          <Row
            icon="people-outline"
            label="Staff and roles"
            onPress={() => navigation.navigate('Staff')}
          />
        )}
        {readsAudit && (
          <Row
            icon="document-text-outline"
            label="Audit log"
            onPress={() => navigation.navigate('AuditEntries')}
          />
        )}
      </RowGroup>
      <RowGroup caption="Account">
        {getsAlerts && (
          <Row
            icon="notifications-outline"
            tone="amber"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <Row destructive icon="log-out-outline" label="Sign out" onPress={signOut} />
      </RowGroup>
      <Text variant="small" tone="secondary" className="text-center">
        Delivery Ops {APP_VERSION}
      </Text>
    </Page>
  );
}

import { alertCategoriesOf, type AlertCategory } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { alertLook } from '../../features/alerts/looks';
import { PermissionNotice } from '../../features/alerts/PermissionNotice';
import { raiseTestAlert } from '../../features/alerts/test-alert';
import { changePushSetting, pushSettingOf, usePushSettings } from '../../store/push-settings';
import { useStaff } from '../../store/session';

export function NotificationSettings(): ReactElement {
  const { id, role } = useStaff();
  const switches = usePushSettings((settings) => pushSettingOf(id, settings).categories);
  const isOn = (category: AlertCategory): boolean => switches[category] !== false;
  const categories = alertCategoriesOf(role);
  const firstOn = categories.find(isOn);
  return (
    <Page>
      <PermissionNotice />
      <RowGroup caption="Notify me on this device">
        {categories.map((category) => (
          <SwitchRow
            key={category}
            {...alertLook(category)}
            on={isOn(category)}
            onSwitch={(on) =>
              changePushSetting(id, { categories: { ...switches, [category]: on } })
            }
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="secondary" className="px-1">
        Alerts arrive while the app is open, and any that you missed when you next open it. The bell
        lists them all, whatever is switched off here.
      </Text>
      <Button
        kind="outline"
        icon="notifications-outline"
        label={firstOn ? 'Send a test alert' : 'Switch one on to send a test alert'}
        disabled={!firstOn}
        onPress={() => firstOn && void raiseTestAlert(firstOn)}
      />
    </Page>
  );
}

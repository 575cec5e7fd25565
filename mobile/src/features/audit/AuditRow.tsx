import { areaOfEntity, type Area, type AuditEntry } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { lookTable } from '../../components/looks';
import { Row, RowGroup } from '../../components/RowGroup';
import { openRecord } from '../../services/navigation';
import { recordScreens } from '../../types/screens';
import { useMomentFormat } from '../time/hooks';

export const areaLooks = lookTable<Area>({
  orders: { label: 'Orders', icon: 'receipt-outline', tone: 'brand' },
  riders: { label: 'Riders', icon: 'bicycle-outline', tone: 'green' },
  stores: { label: 'Stores', icon: 'storefront-outline', tone: 'amber' },
  withdrawals: { label: 'Withdrawals', icon: 'wallet-outline', tone: 'blue' },
  billPayments: { label: 'Bill payments', icon: 'flash-outline', tone: 'cyan' },
  staff: { label: 'Staff', icon: 'people-outline', tone: 'violet' },
});

export function AuditRow({ entry, person }: { entry: AuditEntry; person: string }): ReactElement {
  const formatMoment = useMomentFormat();
  const { entityType, entityId } = entry;
  return (
    <RowGroup>
      <Row
        {...areaLooks[areaOfEntity[entityType]]}
        label={entry.detail}
        detail={`${person} · ${formatMoment(entry.at)}`}
        onPress={recordScreens[entityType] && (() => openRecord(entityType, entityId))}
      />
    </RowGroup>
  );
}

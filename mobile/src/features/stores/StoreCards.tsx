import { formatMoney, type Store } from '@delivery-ops/domain';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Fact } from '../../components/Fact';
import { History } from '../../components/History';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useStaff } from '../../store/session';
import { useMomentFormat } from '../time/hooks';
import { AddressMap } from './AddressMap';
import { hoursOn, weekdays } from './hours';
import { verticalsOf } from './looks';

interface Props {
  store: Store;
}

function EmptyCard({ caption }: { caption: string }): ReactElement {
  return (
    <Card caption={caption}>
      <Text tone="secondary">None yet. Use Edit to add them.</Text>
    </Card>
  );
}

export function ProfileCard({ store }: Props): ReactElement {
  const { currency } = useStaff();
  return (
    <Card>
      <Fact label="Verticals" value={verticalsOf(store)} />
      <Fact label="Phone" value={store.phone}>
        <CallButton name={store.name} phone={store.phone} />
      </Fact>
      <Columns>
        <Fact label="Commission" value={`${store.commissionPct}%`} />
        <Fact label="Balance" value={formatMoney(store.balance, currency)} />
      </Columns>
    </Card>
  );
}

export function AddressCard({ store: { name, address } }: Props): ReactElement {
  return (
    <Card>
      <Fact label="Address" value={address.text} />
      <AddressMap label={`Map of ${name}`} pin={address} />
    </Card>
  );
}

export function HoursCard({ store: { hours } }: Props): ReactElement {
  if (hours.length === 0) return <EmptyCard caption="Opening hours" />;
  return (
    <Card caption="Opening hours" className="gap-2 p-4">
      {weekdays.map(({ day, label }) => (
        <View key={day} className="flex-row gap-3">
          <Text tone="secondary">{label}</Text>
          <Text className="flex-1 text-right">{hoursOn(day, hours)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function BankCard({ store: { bankCode, accountLast4 } }: Props): ReactElement {
  if (!bankCode) return <EmptyCard caption="Bank details" />;
  return (
    <Card>
      <Columns>
        <Fact label="Bank code" value={bankCode} />
        <Fact label="Account" value={`•••• ${accountLast4}`} />
      </Columns>
    </Card>
  );
}

export function HistoryCard({ store: { history } }: Props): ReactElement | null {
  const formatMoment = useMomentFormat();
  if (history.length === 0) return null;
  return (
    <Card caption="History">
      <History
        entries={history.map(({ change, by, at }) => ({
          title: change,
          detail: by === 'staff' ? 'By staff' : 'From the platform',
          when: formatMoment(at),
          tone: by === 'staff' ? 'grey' : 'amber',
        }))}
      />
    </Card>
  );
}

function openDocument(url: string): void {
  // The store chose the link, so its page must not be able to steer the console's tab.
  openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(() =>
    toast.error('The document could not be opened.'),
  );
}

export function DocumentsCard({ store: { documents } }: Props): ReactElement {
  if (documents.length === 0) return <EmptyCard caption="Documents" />;
  return (
    <RowGroup caption="Documents">
      {documents.map(({ kind, url }, index) => (
        <Row
          key={index}
          icon="document-text-outline"
          label={kind}
          onPress={() => openDocument(url)}
        />
      ))}
    </RowGroup>
  );
}

import { unexplainedIn, type Holdings, type Money, type Tally } from '@delivery-ops/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Hairline } from '../../components/Card';
import { Icon, IconSquare, type Mark } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../numbers/use-money-format';

function Line({
  label,
  amount,
  isSum,
}: {
  label: string;
  amount: Money;
  isSum?: boolean;
}): ReactElement {
  const money = useMoneyFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant={isSum ? 'label' : 'body'} tone={isSum ? 'ink' : 'secondary'}>
        {label}
      </Text>
      <Text variant={isSum ? 'heading' : 'label'} tabular>
        {money(amount)}
      </Text>
    </View>
  );
}

interface Section extends Mark {
  title: string;
  onPress?: () => void;
  children?: ReactNode;
}

function SectionCard({ title, icon, tone, onPress, children }: Section): ReactElement {
  return (
    <Card onPress={onPress} className="gap-2 p-4">
      <View className="mb-1 flex-row items-center gap-3">
        <IconSquare icon={icon} tone={tone} size={32} />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
      {children}
    </Card>
  );
}

export function HoldingsCard({
  holdings,
  children,
  ...section
}: Section & { holdings: Holdings }): ReactElement {
  const money = useMoneyFormat();
  const unexplained = unexplainedIn(holdings);
  return (
    <SectionCard {...section}>
      <Line label="Held at the start" amount={holdings.opening} />
      <Line label="+ Collected" amount={holdings.collected} />
      <Line label="− Delivered" amount={holdings.delivered} />
      <Line label="− Refunded" amount={holdings.refunded} />
      <Hairline />
      <Line isSum label="Held at the end" amount={holdings.closing} />
      {unexplained === '0.00' ? (
        children
      ) : (
        <Notice tone="red" message={`The bills and the ledger differ by ${money(unexplained)}`} />
      )}
    </SectionCard>
  );
}

export function TalliesCard<Key extends string>({
  labels,
  tallies,
  ...section
}: Section & { labels: Record<Key, string>; tallies: Record<Key, Tally> }): ReactElement {
  const counted = (Object.keys(labels) as Key[]).filter((key) => tallies[key].count > 0);
  return (
    <SectionCard {...section}>
      {counted.map((key) => (
        <Line
          key={key}
          label={`${labels[key]} · ${tallies[key].count.toLocaleString('en')}`}
          amount={tallies[key].amount}
        />
      ))}
      {counted.length === 0 && <Text tone="secondary">None in this period</Text>}
    </SectionCard>
  );
}

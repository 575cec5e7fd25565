import { isFloatLow, type ProviderFloat } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import type { Mark } from '../../components/Icon';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useMoneyFormat } from '../numbers/use-money-format';

/** An hour's rate says little about the day after tomorrow. */
function describeHours(hours: number): string {
  if (hours >= 48) return 'Over 2 days';
  return hours < 1 ? 'Under 1 h left' : `${Math.floor(hours)} h left`;
}

export function FloatCard({ float }: { float: ProviderFloat }): ReactElement | null {
  const { amount, committed, hoursLeft } = float;
  const money = useMoneyFormat();
  if (amount === null) return null;
  const isLow = isFloatLow(float);
  const mark: Mark = isLow
    ? { icon: 'battery-dead-outline', tone: 'red' }
    : { icon: 'battery-full-outline', tone: 'green' };
  return (
    <RecordCard
      mark={mark}
      title={money(amount)}
      subtitle={`Provider float · ${money(committed)}\u00A0committed`}
      status={
        hoursLeft === null
          ? undefined
          : { label: describeHours(hoursLeft), icon: 'time-outline', tone: mark.tone }
      }
    >
      {isLow && (
        <Remark icon="alert-circle-outline" tone="red" text="Top up before bills start to fail" />
      )}
    </RecordCard>
  );
}

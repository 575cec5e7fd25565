import { billCategoryLabels, type BillCategory, type BillerHealth } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Row, RowGroup } from '../../components/RowGroup';
import { askToConfirm } from '../actions/action';
import { ActionTrigger } from '../actions/ActionBar';
import { billPolling } from '../bill-payments/filters';
import { billerHealthLook } from './looks';

const pausing = {
  label: 'Pause',
  done: 'paused',
  route: 'pauseBiller',
  message: 'The platform is told to stop selling it. Bills that still arrive are sent as usual.',
} as const;

const resuming = {
  label: 'Resume',
  done: 'resumed',
  route: 'resumeBiller',
  message: 'The platform is told to sell it again.',
} as const;

function SalesRow({ biller }: { biller: BillerHealth }): ReactElement {
  const { billerName, category, pausedAt } = biller;
  const { label, done, route, message } = pausedAt ? resuming : pausing;
  const name = `${billerName} (${billCategoryLabels[category]})`;
  const health = billerHealthLook(biller);
  const ask = () =>
    askToConfirm({
      title: `${label} ${name}?`,
      message,
      label,
      async send(write) {
        await write(route, { body: { billerName, category } });
        return `${name} ${done}`;
      },
    });
  return (
    <Row
      icon={pausedAt ? 'pause-circle-outline' : health.icon}
      tone={pausedAt ? 'amber' : health.tone}
      label={`${billerName} is ${pausedAt ? 'paused' : 'on sale'}`}
      detail={`${billCategoryLabels[category]} · ${health.label} this hour`}
      control={
        <ActionTrigger
          compact
          kind="outline"
          label={label}
          spokenLabel={`${label} ${name}`}
          onPress={ask}
        />
      }
    />
  );
}

interface Props {
  billerName: string;
  category?: BillCategory;
}

/** Whether the platform sells each of a biller's categories, with Pause or Resume. */
export function BillerSales({ billerName, category }: Props): ReactElement {
  const billers = useRead('listBillerHealth', {}, billPolling).data?.items ?? [];
  const shown = billers.filter(
    (one) => one.billerName === billerName && one.category === (category ?? one.category),
  );
  return (
    <RowGroup>
      {shown.map((biller) => (
        <SalesRow key={biller.category} biller={biller} />
      ))}
    </RowGroup>
  );
}

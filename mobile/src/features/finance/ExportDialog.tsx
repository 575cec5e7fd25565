import type { Period } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { Glyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ActionTrigger } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import { useToday } from '../time/hooks';
import { saveExport, type ExportRoute } from './exports';
import { namePeriod } from './periods';

interface Export {
  route: ExportRoute;
  label: string;
  icon: Glyph;
}

const offered: Export[] = [
  { route: 'exportPeriodReport', label: 'This report', icon: 'calculator-outline' },
  { route: 'exportBillPayments', label: 'Bill payments', icon: 'flash-outline' },
  { route: 'exportWithdrawals', label: 'Withdrawals', icon: 'wallet-outline' },
  { route: 'exportLedger', label: 'Ledger', icon: 'book-outline' },
];

function ExportButton({ route, period, ...button }: Export & { period: Period }): ReactElement {
  const today = useToday();
  const { send, busy } = useToastedSend();
  return (
    <ActionTrigger
      {...button}
      kind="soft"
      busy={busy}
      onPress={() => send(() => saveExport(route, period, today))}
    />
  );
}

/** Stays open, since a month's close takes several of them. */
export function ExportDialog({
  period,
  onClose,
}: {
  period: Period;
  onClose: () => void;
}): ReactElement {
  return (
    <Dialog
      title="Export CSV"
      onClose={onClose}
      buttons={<Button kind="outline" label="Done" className="flex-1" onPress={onClose} />}
    >
      <Text tone="secondary">{namePeriod(period)}</Text>
      {offered.map((one) => (
        <ExportButton key={one.route} {...one} period={period} />
      ))}
    </Dialog>
  );
}

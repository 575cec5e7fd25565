import { formatMoney } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { RecordHeading } from '../../components/RecordHeading';
import { ActionBar } from '../../features/actions/ActionBar';
import { useLedgerExport } from '../../features/finance/exports';
import { LoadedPage } from '../../features/loading/Loaded';
import { CaseRow } from '../../features/payments/CaseRow';
import { SettleCard } from '../../features/payments/SettleCard';
import { withdrawalActions } from '../../features/withdrawals/actions';
import { withdrawalStatusLook } from '../../features/withdrawals/looks';
import {
  OwnerWarnings,
  RequestCard,
  WithdrawalTimeline,
} from '../../features/withdrawals/WithdrawalCards';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

export function WithdrawalDetail({ route }: ScreenProps<'WithdrawalDetail'>): ReactElement {
  const staff = useStaff();
  const ledgerExport = useLedgerExport();
  const read = useRead('getWithdrawal', { params: { id: route.params.id } });
  return (
    <LoadedPage
      read={read}
      footer={(withdrawal) => (
        <ActionBar actions={[...withdrawalActions(withdrawal, staff), ledgerExport(withdrawal)]} />
      )}
    >
      {(withdrawal) => (
        <>
          <RecordHeading
            caption="Amount"
            title={formatMoney(withdrawal.amount, withdrawal.currency)}
            status={withdrawalStatusLook(withdrawal.status)}
          />
          <OwnerWarnings withdrawal={withdrawal} />
          {withdrawal.cases.map((paymentCase) => (
            <CaseRow key={paymentCase.id} paymentCase={paymentCase} />
          ))}
          <RequestCard withdrawal={withdrawal} />
          <WithdrawalTimeline withdrawal={withdrawal} />
          {withdrawal.attemptLog.map((attempt) => (
            <SettleCard key={attempt.ref} attempt={attempt} />
          ))}
        </>
      )}
    </LoadedPage>
  );
}

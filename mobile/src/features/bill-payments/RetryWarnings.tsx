import { billerIdOf, MAX_BILL_ATTEMPTS, type BillPayment } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Notice } from '../../components/Notice';
import { billerHealthLook, isTroubled } from '../billers/looks';
import { counted } from '../numbers/counted';

/** Why a retry may be wasted: its biller is still in trouble, or no attempt is left after it. */
export function RetryWarnings({ bills }: { bills: readonly BillPayment[] }): ReactElement {
  const billerIds = new Set(bills.map(billerIdOf));
  const billers = useRead('listBillerHealth', {}).data?.items ?? [];
  const troubled = billers.filter(
    (biller) => isTroubled(biller) && billerIds.has(billerIdOf(biller)),
  );
  const onLast = bills.filter(({ attempts }) => attempts === MAX_BILL_ATTEMPTS - 1).length;
  return (
    <>
      {troubled.map((biller) => (
        <Notice
          key={billerIdOf(biller)}
          message={`${biller.billerName} is ${biller.pausedAt ? 'paused' : 'failing'}. ${billerHealthLook(biller).label} this hour.`}
        />
      ))}
      {onLast > 0 && (
        <Notice message={`This is the last attempt for ${counted(onLast, 'bill')}.`} />
      )}
    </>
  );
}

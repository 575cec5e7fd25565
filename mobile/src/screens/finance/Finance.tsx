import { billerIdOf, isFloatLow } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { refreshReads } from '../../api/refresh';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { billPolling } from '../../features/bill-payments/filters';
import { BillerRow } from '../../features/billers/BillerRow';
import { isTroubled } from '../../features/billers/looks';
import { RecentRuns } from '../../features/bulk-runs/RecentRuns';
import { Shortcuts } from '../../features/finance/Shortcuts';
import { ToDo } from '../../features/finance/ToDo';
import { StaleDataNotice, useRefresh } from '../../features/loading/Loaded';
import { FloatCard } from '../../features/provider-health/FloatCard';
import { OutageCard } from '../../features/provider-health/OutageCard';

const BILLERS_SHOWN = 2;

/** The most urgent first. Each part loads apart, so that one failure hides none of the others. */
export function Finance(): ReactElement {
  const provider = useRead('getProviderHealth', {}, billPolling);
  const billers = useRead('listBillerHealth', {}, billPolling);
  const { outage, float } = provider.data ?? {};
  const isLow = float !== undefined && isFloatLow(float);
  // In the provider's own outage every biller hangs, and none is to blame.
  const troubled = (!outage && billers.data?.items.filter(isTroubled)) || [];
  const isCalm =
    Boolean(provider.data && billers.data) && !outage && !isLow && troubled.length === 0;

  function refetch(): Promise<unknown> {
    refreshReads();
    return provider.refetch();
  }

  return (
    <Page onRefresh={useRefresh({ ...provider, refetch })}>
      <StaleDataNotice read={provider.error ? provider : billers} />
      {outage && <OutageCard outage={outage} />}
      {float && <FloatCard float={float} />}
      <ToDo isCalm={isCalm} />
      {troubled.length > 0 && (
        <Text variant="caption" role="heading" className="mt-2 px-1">
          Billers to watch
        </Text>
      )}
      {troubled.slice(0, BILLERS_SHOWN).map((biller) => (
        <BillerRow key={billerIdOf(biller)} biller={biller} />
      ))}
      <RecentRuns />
      <Shortcuts />
    </Page>
  );
}

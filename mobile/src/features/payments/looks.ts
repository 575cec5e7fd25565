import { caseOutcomeLabels, type PaymentCase } from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';

export function caseLook({ outcome }: PaymentCase): Look {
  if (!outcome) return { label: 'Open case', icon: 'flag-outline', tone: 'red' };
  const tone = outcome === 'recovered' ? 'green' : 'grey';
  return { label: caseOutcomeLabels[outcome], icon: 'checkmark-outline', tone };
}

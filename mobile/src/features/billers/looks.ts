import { successPercent, type BillerHealth } from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';

const HEALTHY_PERCENT = 90;
const FAILING_PERCENT = 50;

export function billerHealthLook(biller: BillerHealth): Look {
  const percent = successPercent(biller);
  if (percent === null) return { label: 'No results', icon: 'remove-outline', tone: 'grey' };
  const label = `${percent}% success`;
  if (percent >= HEALTHY_PERCENT) return { label, icon: 'checkmark-circle-outline', tone: 'green' };
  return {
    label,
    icon: 'trending-down-outline',
    tone: percent < FAILING_PERCENT ? 'red' : 'amber',
  };
}

/** Worth a look: it is paused, or it has let down more than one customer and a tenth of them. */
export function isTroubled(biller: BillerHealth): boolean {
  const isFailing =
    biller.failed + biller.hanging > 1 && (successPercent(biller) ?? 100) < HEALTHY_PERCENT;
  return isFailing || biller.pausedAt !== null;
}

/** Such as "21 failed · 3 hanging · 29 delivered". */
export function describeAttempts({ failed, hanging, open, delivered }: BillerHealth): string {
  const counts = Object.entries({ failed, hanging, delivered, 'just sent': open - hanging });
  const parts = counts.flatMap(([word, count]) =>
    count > 0 ? `${count.toLocaleString('en')}\u00A0${word}` : [],
  );
  return parts.join(' · ') || 'Nothing sent in the last hour';
}

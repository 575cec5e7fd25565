import { assigneeNoun, type Order, type Rider, type Suggestion } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useOnline } from '../../store/connectivity';
import { ActionTrigger } from '../actions/ActionBar';
import { useMomentFormat } from '../time/hooks';
import { planPolling } from './use-steady-plan';
import { useExpectedTimes, whySuggested } from './wording';

interface Props {
  order: Order;
  onChoose: (rider: Pick<Rider, 'id' | 'name'>) => void;
}

/** The plan's answer for one order. It keeps its height, so the list beneath does not jump. */
export function SuggestedRider({ order, onChoose }: Props): ReactElement {
  const formatMoment = useMomentFormat();
  const online = useOnline();
  const { data, error } = useRead('getDispatchPlan', { query: { orderId: order.id } }, planPolling);
  const held = data?.held[0];
  const suggestion = data?.assignments[0] ?? held?.suggestion;

  function whyNobody(): string {
    if (held) return `Nobody yet. Joins the plan: ${formatMoment(held.until)}`;
    if (!data && !error && online) return 'Working it out…';
    const reason = data?.unplaced[0]?.reason ?? 'No suggestion just now';
    return `${reason}. You can choose from the list.`;
  }

  return (
    <Card caption="Suggested" className="min-h-[106px] gap-0.5 px-4 py-3">
      {suggestion ? (
        <Offer order={order} suggestion={suggestion} onChoose={onChoose} />
      ) : (
        <Text tone="secondary">{whyNobody()}</Text>
      )}
    </Card>
  );
}

function Offer({ order, suggestion, onChoose }: Props & { suggestion: Suggestion }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="grow basis-40 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {suggestion.riderName}
        </Text>
        <Text variant="smallLabel" tone="brand">
          {whySuggested(order.vertical, suggestion)}
        </Text>
        <Text variant="small" tone="secondary">
          {useExpectedTimes(order.vertical, suggestion)}
        </Text>
      </View>
      <ActionTrigger
        compact
        label="Choose"
        spokenLabel={`Choose the suggested ${assigneeNoun(order.vertical)}`}
        className="min-w-20"
        onPress={() => onChoose({ id: suggestion.riderId, name: suggestion.riderName })}
      />
    </View>
  );
}

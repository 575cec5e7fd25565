import { RECONCILED_DAYS } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ActionTrigger } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import { Loaded } from '../loading/Loaded';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { useMomentFormat } from '../time/hooks';
import { useNavigator } from '../../services/navigation';
import { UnreadNotice } from './UnreadNotice';

/** Its colour follows the cases that are open now, whichever run or callback opened them. */
export function ReconciliationCard(): ReactElement {
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const formatMoment = useMomentFormat();
  const read = useRead('getReconciliationStatus', {});
  const { send, busy } = useToastedSend();
  const reconcile = () =>
    send(async (write) => {
      const { done, operations } = await write('reconcilePayments', { body: {} });
      return done
        ? `Compared ${counted(operations, 'operation')}`
        : 'Still comparing. The result will show here';
    });

  return (
    <Loaded read={read}>
      {({ latest, isRunning, failure, openCases }) => (
        <Card caption="The provider's statements">
          {failure && <Notice tone="red" message={`The last run did not finish. ${failure}.`} />}
          {openCases.count > 0 && (
            <Notice
              tone="red"
              icon="flag-outline"
              message={`${counted(openCases.count, 'open case')} · ${money(openCases.amount)}`}
            >
              <Button
                compact
                kind="outline"
                label="View"
                spokenLabel="View the cases"
                onPress={() => navigator.navigate('PaymentCases')}
              />
            </Notice>
          )}
          {latest && <UnreadNotice of={latest} />}
          {latest?.unread === 0 && openCases.count === 0 && !failure && (
            <Notice tone="green" icon="checkmark-circle-outline" message="No open differences" />
          )}
          <Text variant="small" tone="secondary">
            {latest
              ? `${formatMoment(latest.ranAt)} · ${counted(latest.operations, 'operation')} over ${RECONCILED_DAYS} days · ${latest.corrected}\u00A0corrected`
              : 'Not yet compared with our records. That happens every night.'}
          </Text>
          <ActionTrigger
            compact
            kind="soft"
            label="Reconcile now"
            busy={busy || isRunning}
            onPress={reconcile}
          />
        </Card>
      )}
    </Loaded>
  );
}

import { isOffered, judgeSettling, type PaymentAttempt } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { serverNow, useClock } from '../../store/clock';
import { useStaff } from '../../store/session';
import { askToConfirm } from '../actions/action';
import { ActionTrigger } from '../actions/ActionBar';

const consequences = {
  failed: 'The money can then be sent again or given back, so be sure that it never arrived.',
  delivered: 'The payment then counts as made, and nothing is given back.',
};

/** A super admin's way out of an attempt that the provider never answers. */
export function SettleCard({ attempt }: { attempt: PaymentAttempt }): ReactElement | null {
  const { role } = useStaff();
  // Redraws when the attempt comes of age.
  useClock((now) => judgeSettling(attempt, role, now).allowed);
  const verdict = judgeSettling(attempt, role, serverNow());
  if (!isOffered(verdict)) return null;

  const ask = (state: keyof typeof consequences) =>
    askToConfirm({
      title: `Settle attempt ${attempt.number} as ${state}?`,
      about: attempt.ref,
      message: consequences[state],
      label: 'Settle',
      text: { label: "The provider's evidence", whenEmpty: 'Say what the provider told you' },
      send: async (write, note) => {
        await write('settlePaymentAttempt', {
          params: { ref: attempt.ref },
          body: { state, note },
        });
        return `Settled as ${state}`;
      },
    });

  return (
    <Card caption="Settle by hand">
      <Text variant="small" tone="secondary">
        {verdict.allowed ? 'Ask the provider what became of this reference.' : verdict.message}
      </Text>
      <Fact label="Our reference" value={attempt.ref}>
        <CopyButton what="reference" value={attempt.ref} />
      </Fact>
      <Columns>
        {(['failed', 'delivered'] as const).map((state) => (
          <ActionTrigger
            key={state}
            compact
            kind="outline"
            label={`Mark ${state}`}
            verdict={verdict}
            onPress={() => ask(state)}
          />
        ))}
      </Columns>
    </Card>
  );
}

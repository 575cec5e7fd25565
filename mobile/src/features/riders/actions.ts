import { judgeRiderStatus, type RiderDetail } from '@delivery-ops/domain';
import { askToConfirm, type Action } from '../actions/action';

export function riderActions(rider: RiderDetail): Action[] {
  const { id, name, activeOrders } = rider;
  const input = { params: { id }, body: {} };
  const kept = activeOrders.map(({ code }) => code).join(', ');
  return [
    {
      label: 'Suspend',
      destructive: true,
      verdict: judgeRiderStatus(rider, 'suspended'),
      onPress: () =>
        askToConfirm({
          title: `Suspend ${name}?`,
          message: `They get no new work.${kept && ` They keep their active orders: ${kept}.`}`,
          label: 'Suspend',
          destructive: true,
          send: async (write) => {
            await write('suspendRider', input);
            return `${name} suspended`;
          },
        }),
    },
    {
      label: 'Reactivate',
      verdict: judgeRiderStatus(rider, 'active'),
      onPress: () =>
        askToConfirm({
          title: `Reactivate ${name}?`,
          message: 'They can be given orders again.',
          label: 'Reactivate',
          send: async (write) => {
            await write('reactivateRider', input);
            return `${name} reactivated`;
          },
        }),
    },
  ];
}

import { NOTE_REQUIRED, type Order, type OrderDetail, type OrderNote } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useCan } from '../../store/session';
import { askToConfirm } from '../actions/action';
import { ActionTrigger } from '../actions/ActionBar';
import { useMomentFormat } from '../time/hooks';

const kindLabels: Partial<Record<OrderNote['kind'], string>> = {
  followUp: 'Follow up',
  followUpDone: 'Follow-up done',
  amendment: 'Amended by the platform',
  refusedReport: 'Refused report',
};

const dialogs = {
  note: {
    title: 'Note on',
    text: { label: 'Note', placeholder: 'What should the team know?', whenEmpty: NOTE_REQUIRED },
    label: 'Add note',
    followUp: undefined,
    done: 'Note added',
  },
  followUp: {
    title: 'Follow up on',
    text: { label: 'Note', placeholder: 'What is left to do?', whenEmpty: NOTE_REQUIRED },
    label: 'Follow up',
    followUp: true,
    done: 'Marked for follow-up',
  },
  followUpDone: {
    title: 'Finish the follow-up on',
    text: { label: 'Note (optional)', placeholder: 'What came of it?' },
    label: 'Mark done',
    followUp: false,
    done: 'Follow-up done',
  },
};

function askForNote({ id, code }: Order, kind: keyof typeof dialogs): void {
  const { title, followUp, done, ...dialog } = dialogs[kind];
  askToConfirm({
    ...dialog,
    title: `${title} ${code}`,
    send: async (write, text) => {
      await write('addOrderNote', { params: { id }, body: { text: text || 'Done', followUp } });
      return done;
    },
  });
}

export function FollowUpNotice({ order }: { order: Order }): ReactElement | null {
  const mayFinish = useCan('orders.manage');
  if (!order.followUpNote) return null;
  return (
    <Notice icon="flag-outline" message={`Follow up: ${order.followUpNote}`}>
      {mayFinish && (
        <ActionTrigger
          compact
          kind="outline"
          label="Done"
          spokenLabel="Mark the follow-up done"
          onPress={() => askForNote(order, 'followUpDone')}
        />
      )}
    </Notice>
  );
}

export function NotesCard({ order }: { order: OrderDetail }): ReactElement {
  const formatMoment = useMomentFormat();
  const mayAdd = useCan('orders.manage');
  return (
    <Card caption="Notes">
      {order.notes.map(({ id, kind, text, staffName, at }) => {
        const source = [kindLabels[kind], staffName].filter(Boolean).join(' · ') || 'Customer';
        return (
          <View key={id} className="gap-0.5">
            <Text selectable>{text}</Text>
            <Text variant="small" tone="secondary">
              {source} · {formatMoment(at)}
            </Text>
          </View>
        );
      })}
      {order.notes.length === 0 && <Text tone="secondary">No notes yet.</Text>}
      {mayAdd && (
        <View className="flex-row flex-wrap gap-2">
          <ActionTrigger
            compact
            kind="soft"
            icon="add"
            label="Add note"
            className="grow"
            onPress={() => askForNote(order, 'note')}
          />
          <ActionTrigger
            compact
            kind="soft"
            icon="flag-outline"
            label="Follow up"
            className="grow"
            onPress={() => askForNote(order, 'followUp')}
          />
        </View>
      )}
    </Card>
  );
}

import {
  wallClock,
  type DifferenceKind,
  type StatementDifference,
  type StatementFile,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import type { Look } from '../../components/Icon';
import { lookTable } from '../../components/looks';
import { RecordCard, Remark } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { openRecord, useNavigator } from '../../services/navigation';
import { useStaff } from '../../store/session';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { useAge } from '../time/hooks';
import { namePeriod } from './periods';

const differenceLooks = lookTable<DifferenceKind>({
  state: { label: 'Other state', icon: 'swap-horizontal-outline', tone: 'red' },
  amount: { label: 'Other amount', icon: 'cash-outline', tone: 'amber' },
  notInFile: { label: 'Not in the file', icon: 'remove-circle-outline', tone: 'violet' },
  notOurs: { label: 'Not ours', icon: 'help-circle-outline', tone: 'blue' },
});

export function fileLook({ differenceCount, unread }: StatementFile): Look {
  if (differenceCount > 0)
    return {
      label: counted(differenceCount, 'difference'),
      icon: 'git-compare-outline',
      tone: 'amber',
    };
  if (unread > 0) return { label: 'Partly read', icon: 'alert-circle-outline', tone: 'amber' };
  return { label: 'No differences', icon: 'checkmark-outline', tone: 'green' };
}

/** "1,200 operations matched · 1 Jan 2027 to 31 Jan 2027" */
export function useFileSummary(): (file: StatementFile) => string {
  const { timeZone } = useStaff();
  return ({ matched, firstOperationAt, lastOperationAt }) => {
    const [from, to] = [
      wallClock(firstOperationAt, timeZone).day,
      wallClock(lastOperationAt, timeZone).day,
    ];
    return `${counted(matched, 'operation')} matched · ${namePeriod({ from, to })}`;
  };
}

export function StatementFileRow({ file }: { file: StatementFile }): ReactElement {
  const navigator = useNavigator();
  const summaryOf = useFileSummary();
  const age = useAge(file.checkedAt);
  const look = fileLook(file);
  return (
    <RecordCard
      mark={{ icon: 'document-text-outline', tone: look.tone }}
      title={file.name}
      subtitle={summaryOf(file)}
      onPress={() => navigator.navigate('StatementFile', { id: file.id })}
    >
      <Remark icon={look.icon} tone={look.tone} text={look.label} />
      <Remark icon="time-outline" text={age} />
    </RecordCard>
  );
}

export function DifferenceRow({ difference }: { difference: StatementDifference }): ReactElement {
  const money = useMoneyFormat();
  const { kind, amount, reference, summary, entityType, entityId, caseId } = difference;
  const look: Look = { ...differenceLooks[kind], ...(!caseId && { tone: 'grey' }) };
  const id = entityId ?? caseId;
  return (
    <RecordCard
      mark={look}
      title={money(amount)}
      subtitle={reference}
      status={look}
      onPress={id ? () => openRecord(entityType ?? 'paymentCase', id) : undefined}
    >
      <Text variant="small" className="flex-1">
        {summary}
      </Text>
    </RecordCard>
  );
}

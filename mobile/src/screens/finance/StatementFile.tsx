import type { StatementFileDetail } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/reads';
import { Notice } from '../../components/Notice';
import { RecordHeading } from '../../components/RecordHeading';
import { Text } from '../../components/Text';
import { DifferenceRow, fileLook, useFileSummary } from '../../features/finance/StatementRows';
import { UnreadNotice } from '../../features/finance/UnreadNotice';
import { RecordList } from '../../features/loading/RecordList';
import { useMomentFormat } from '../../features/time/hooks';
import type { ScreenProps } from '../../types/screens';

function FileHeading({ file }: { file: StatementFileDetail }): ReactElement {
  const summaryOf = useFileSummary();
  const formatMoment = useMomentFormat();
  return (
    <View className="gap-3">
      <RecordHeading caption="Vendor's file" title={file.name} status={fileLook(file)} />
      <View>
        <Text variant="label">{summaryOf(file)}</Text>
        <Text variant="small" tone="secondary">
          {[file.checkedByName, formatMoment(file.checkedAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <UnreadNotice of={file} />
      {file.differenceCount > file.differences.length && (
        <Notice message="Only the first 1,000 of a kind are listed. Any others that need a case share one." />
      )}
    </View>
  );
}

export function StatementFile({ route }: ScreenProps<'StatementFile'>): ReactElement {
  const read = useRead('getStatementFile', { params: { id: route.params.id } });
  const rows = read.data?.differences
    .map((difference, index) => ({ id: String(index), difference }))
    .sort((a, b) => Number(!a.difference.caseId) - Number(!b.difference.caseId));
  return (
    <RecordList
      ranked
      list={{ ...read, data: rows }}
      header={read.data && <FileHeading file={read.data} />}
      renderRow={({ difference }) => <DifferenceRow difference={difference} />}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'green',
        title: 'Nothing differs',
        message: 'Every row that was read agrees with our records.',
      }}
    />
  );
}

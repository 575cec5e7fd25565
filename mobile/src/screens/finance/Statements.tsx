import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useList } from '../../api/reads';
import { Text } from '../../components/Text';
import { CheckFileBar } from '../../features/finance/CheckFileBar';
import { ReconciliationCard } from '../../features/finance/ReconciliationCard';
import { StatementFileRow } from '../../features/finance/StatementRows';
import { RecordList } from '../../features/loading/RecordList';

export function Statements(): ReactElement {
  return (
    <>
      <RecordList
        list={useList('listStatementFiles', { query: {} })}
        header={
          <View className="gap-3">
            <ReconciliationCard />
            <Text variant="caption" role="heading" className="mt-2 px-1">
              {"Vendor's files"}
            </Text>
          </View>
        }
        renderRow={(file) => <StatementFileRow file={file} />}
        empty={{
          icon: 'document-attach-outline',
          title: 'No files checked yet',
          message: 'Download a statement from the vendor, as CSV or XLSX, and check it here.',
        }}
      />
      <CheckFileBar />
    </>
  );
}

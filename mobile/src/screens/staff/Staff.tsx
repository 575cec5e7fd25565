import { roleLabels } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { RecordCard } from '../../components/RecordCard';
import { ActionBar } from '../../features/actions/ActionBar';
import { RecordList } from '../../features/loading/RecordList';
import { staffLook } from '../../features/staff/looks';
import type { ScreenProps } from '../../types/screens';

export function Staff({ navigation }: ScreenProps<'Staff'>): ReactElement {
  const staff = useList('listStaff', { query: {} });
  return (
    <>
      <RecordList
        list={staff}
        renderRow={(member) => (
          <RecordCard
            mark={{ icon: 'person-outline', tone: 'brand' }}
            title={member.displayName}
            subtitle={`${roleLabels[member.role]} · ${member.email}`}
            status={staffLook(member)}
            onPress={() => navigation.navigate('StaffDetail', { id: member.id })}
          />
        )}
        empty={{ icon: 'people-outline', title: 'No staff', message: 'Invite a colleague.' }}
      />
      <ActionBar
        actions={[
          {
            label: 'Invite',
            icon: 'person-add-outline',
            onPress: () => navigation.navigate('InviteStaff'),
          },
        ]}
      />
    </>
  );
}

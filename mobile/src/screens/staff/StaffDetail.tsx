import { formatMoney, invitationText, type StaffMember } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { RecordHeading } from '../../components/RecordHeading';
import { SERVER_ORIGIN } from '../../config/settings';
import { ActionBar } from '../../features/actions/ActionBar';
import { LoadedPage } from '../../features/loading/Loaded';
import {
  accessAction,
  askForLimit,
  askForRole,
  signOutAction,
  withdrawAction,
} from '../../features/staff/actions';
import { staffLook } from '../../features/staff/looks';
import { RoleChoice } from '../../features/staff/RoleChoice';
import { useOnline } from '../../store/connectivity';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

const whyNoMail = { none: 'no mail server is set up', failed: 'the mail server did not take it' };

const isAwaited = ({ active, authSubject }: StaffMember): boolean => active && authSubject === null;
const canSignIn = ({ active, authSubject }: StaffMember): boolean => active && authSubject !== null;

export function StaffDetail({ route, navigation }: ScreenProps<'StaffDetail'>): ReactElement {
  const { id, mail } = route.params;
  const { currency, id: ownId } = useStaff();
  const online = useOnline();
  const read = useRead('getStaffMember', { params: { id } });
  return (
    <LoadedPage
      read={read}
      footer={(member) => (
        <ActionBar
          actions={[
            withdrawAction(member, () => navigation.popTo('Staff')),
            accessAction(member, ownId),
            ...(canSignIn(member) ? [signOutAction(member)] : []),
          ]}
        />
      )}
    >
      {(member) => (
        <>
          <RecordHeading
            caption="Staff member"
            title={member.displayName}
            status={staffLook(member)}
          />
          {isAwaited(member) && (mail === 'none' || mail === 'failed') && (
            <Notice
              message={`No mail was sent, as ${whyNoMail[mail]}. Copy the invitation and send it yourself.`}
            />
          )}
          <Card className="gap-4 p-4">
            <Fact label="E-mail" value={member.email} />
            <RoleChoice
              disabled={!online}
              value={member.role}
              onChange={(role) => askForRole(member, role, ownId)}
            />
            {member.role === 'financeLead' && (
              <Fact label="Withdrawal limit" value={formatMoney(member.withdrawalLimit, currency)}>
                <Button
                  compact
                  kind="outline"
                  label="Set limit"
                  disabled={!online}
                  onPress={() => askForLimit(member, currency)}
                />
              </Fact>
            )}
            {member.role === 'financeLead' && member.withdrawalLimit === '0.00' && (
              <Notice message="They can approve no withdrawal until you set a limit." />
            )}
          </Card>
          {isAwaited(member) && <Invitation text={invitationText(member, SERVER_ORIGIN)} />}
        </>
      )}
    </LoadedPage>
  );
}

function Invitation({ text }: { text: string }): ReactElement {
  return (
    <Card className="p-4">
      <Fact label="Invitation" value={text}>
        <CopyButton what="invitation" value={text} />
      </Fact>
    </Card>
  );
}

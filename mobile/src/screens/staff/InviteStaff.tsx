import { roleLabels, staffInvitation, type StaffInvitation } from '@delivery-ops/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { FormField } from '../../components/TextField';
import { askToConfirm } from '../../features/actions/action';
import { ActionBar } from '../../features/actions/ActionBar';
import { LeaveGuard } from '../../features/actions/LeaveGuard';
import { RoleChoice } from '../../features/staff/RoleChoice';
import type { ScreenParams, ScreenProps } from '../../types/screens';

export function InviteStaff({ navigation }: ScreenProps<'InviteStaff'>): ReactElement {
  const [invited, setInvited] = useState<ScreenParams['StaffDetail']>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(staffInvitation),
    defaultValues: { email: '', displayName: '', role: 'analyst' },
  });

  // After the redraw, when `LeaveGuard` no longer holds the screen.
  useEffect(() => {
    if (invited) navigation.replace('StaffDetail', invited);
  }, [invited, navigation]);

  function askToInvite(body: StaffInvitation): void {
    askToConfirm({
      title: 'Invite this person?',
      message: `${body.email} can then sign in as ${roleLabels[body.role].toLowerCase()}.`,
      label: 'Invite',
      send: async (write) => {
        const { id, mail } = await write('inviteStaffMember', { body });
        setInvited({ id, mail });
        return mail === 'sent' ? `Invitation mailed to ${body.email}` : `${body.email} invited`;
      },
    });
  }

  return (
    <Page
      footer={
        <ActionBar
          actions={[{ label: 'Invite', onPress: () => void handleSubmit(askToInvite)() }]}
        />
      }
    >
      <Card className="gap-4 p-4">
        <FormField control={control} name="displayName" label="Name" autoCapitalize="words" />
        <FormField
          control={control}
          name="email"
          label="E-mail"
          hint="The address of their account with your organisation"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <LeaveGuard active={formState.isDirty && !invited} />
    </Page>
  );
}

import { verticalLabels, verticals, type Store, type StoreProfile } from '@delivery-ops/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, type Path } from 'react-hook-form';
import { failureOf } from '../../api/failure';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page, PinnedBar } from '../../components/Page';
import { FormField } from '../../components/TextField';
import { toast } from '../../components/Toasts';
import { useNavigator } from '../../services/navigation';
import { askToConfirm } from '../actions/action';
import { ActionTrigger } from '../actions/ActionBar';
import { LeaveGuard } from '../actions/LeaveGuard';
import { AddressFields } from './AddressFields';
import { clashesOf, draftOf, editsIn, storeForm, type StoreDraft } from './form';
import { ChoicesField, DocumentFields, HoursFields } from './FormParts';
import { LikelyDuplicates } from './LikelyDuplicates';

const verticalChoices = verticals.map((value) => ({ value, label: verticalLabels[value] }));

/** The fields that only the server or the payment provider can refuse. */
const SERVER_CHECKED = /^(bank\.\w+|documents\.\d+\.url)$/;

/** Edits `store`, or creates one. */
export function StoreForm({ store }: { store?: Store }): ReactElement {
  const navigator = useNavigator();
  // A live update must not replace what is being typed.
  const [opened] = useState(store);
  const [savedId, setSavedId] = useState<string>();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(storeForm),
    defaultValues: draftOf(opened),
  });

  // After the redraw, when `LeaveGuard` no longer holds the screen.
  useEffect(() => {
    if (savedId) navigator.dispatch(StackActions.popTo('StoreDetail', { id: savedId }));
  }, [savedId, navigator]);

  function showBesideField(error: unknown): undefined {
    const problem = failureOf(error).details?.find(({ field }) => SERVER_CHECKED.test(field));
    if (!problem) throw error;
    setError(problem.field as Path<StoreDraft>, { message: problem.message });
    toast.error(`Not saved. ${problem.message}`);
  }

  function askToSave(profile: StoreProfile): void {
    const edits = opened ? editsIn(profile, opened) : profile;
    const clashes = opened && store ? clashesOf(edits, opened, store) : [];
    askToConfirm({
      title: `${opened ? 'Save' : 'Create'} ${profile.name}?`,
      message: opened
        ? profile.bank && 'New withdrawals will be paid to the new account.'
        : 'It starts in Pending review.',
      body: (
        <>
          {clashes.length > 0 && (
            <Notice
              message={`Someone else has just changed the ${clashes.join(' and ')}. Saving replaces their change.`}
            />
          )}
          {(edits.name ?? edits.phone ?? edits.address) !== undefined && (
            <LikelyDuplicates store={{ ...profile, id: opened?.id }} />
          )}
        </>
      ),
      label: opened ? 'Save' : 'Create',
      send: async (write) => {
        const saved = await (
          opened
            ? write('editStore', {
                params: { id: opened.id },
                body: { ...edits, version: store?.version },
              })
            : write('createStore', { body: profile })
        ).catch(showBesideField);
        setSavedId(saved?.id);
        return saved && `${opened ? 'Saved' : 'Created'} ${saved.name}`;
      },
    });
  }

  return (
    <Page
      footer={
        <PinnedBar>
          <ActionTrigger
            label={opened ? 'Save' : 'Create store'}
            onPress={() => void handleSubmit(askToSave)()}
          />
        </PinnedBar>
      }
    >
      <Card caption="Profile">
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        <ChoicesField
          control={control}
          name="verticals"
          label="Verticals"
          choices={verticalChoices}
        />
        <FormField control={control} name="phone" label="Phone" inputMode="tel" />
        <FormField
          control={control}
          name="commissionPct"
          label="Commission %"
          inputMode="decimal"
        />
      </Card>
      <AddressFields control={control} setValue={setValue} />
      <HoursFields control={control} />
      <Card caption="Bank details">
        <FormField control={control} name="bank.bankCode" label="Bank code" autoCorrect={false} />
        <FormField
          control={control}
          name="bank.accountNumber"
          label="Account number"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          hint={
            opened?.accountLast4
              ? `Leave both empty to keep the account ending in ${opened.accountLast4}.`
              : 'Only the last four digits are kept.'
          }
        />
      </Card>
      <DocumentFields control={control} />
      <LeaveGuard active={formState.isDirty && !savedId} />
    </Page>
  );
}

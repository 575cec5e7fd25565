import { limits } from '@delivery-ops/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Pill } from '../../components/FilterPills';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { toast } from '../../components/Toasts';
import { navigationRef } from '../../services/navigation';
import { useOnline } from '../../store/connectivity';
import { useConfirmation, type Confirmation } from './action';
import { useSend } from './use-send';

const UNANSWERED =
  'No answer came, so this may have gone through. Sending it again will not do it twice.';

/** Mounted once, above the screens, so that a live update cannot pull a dialog away. */
export function Confirmations(): ReactElement | null {
  const { asked } = useConfirmation();
  // Kept here, so that words survive a closed dialog or a refusal.
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  useEffect(() => () => useConfirmation.setState({ asked: undefined }), []);
  if (!asked) return null;
  const subject = [asked.about, asked.title].join();
  return (
    <ConfirmationDialog
      key={subject}
      asked={asked}
      draft={drafts[subject] ?? ''}
      onDraft={(text) => setDrafts((others) => ({ ...others, [subject]: text }))}
    />
  );
}

interface Props {
  asked: Confirmation;
  draft: string;
  onDraft: (text: string) => void;
}

function ConfirmationDialog({ asked, draft, onDraft }: Props): ReactElement {
  const online = useOnline();
  const [tried, setTried] = useState(false);
  const [choice, setChoice] = useState<string>();
  const figure = asked.text?.figure?.safeParse(draft);
  const complaint = draft.trim() === '' ? asked.text?.whenEmpty : figure?.error?.issues[0]?.message;

  function close(): void {
    useConfirmation.setState((now) => (now.asked === asked ? { asked: undefined } : now));
  }

  const { send, busy, failure } = useSend(({ isRefusal, message }) => {
    if (!isRefusal) return;
    toast.error(message);
    close();
  });

  // A browser's Back works under a dialog, which must not outlive the record that it is about.
  const closeUnlessSent = useEffectEvent(() => !busy && close());
  useEffect(() => {
    const screenKey = () => navigationRef.getCurrentRoute()?.key;
    const askedOn = screenKey();
    return navigationRef.addListener('state', () => screenKey() !== askedOn && closeUnlessSent());
  }, []);

  function confirm(): void {
    setTried(true);
    if (complaint || (asked.choice && !choice)) return;
    send(async (write) => {
      const report = await asked.send(write, figure?.data ?? draft.trim(), choice);
      close();
      onDraft('');
      return report;
    });
  }

  return (
    <Dialog
      title={asked.title}
      onClose={() => !busy && close()}
      buttons={
        <>
          <Button
            label="Not now"
            kind="outline"
            className="flex-1"
            disabled={busy}
            onPress={close}
          />
          <Button
            label={asked.label}
            kind={asked.destructive ? 'danger' : 'primary'}
            className="flex-1"
            busy={busy}
            disabled={!online && !busy}
            onPress={confirm}
          />
        </>
      }
    >
      {asked.message ? <Text tone="secondary">{asked.message}</Text> : null}
      {asked.body}
      {asked.choice && (
        <View
          role="radiogroup"
          aria-label={asked.choice.label}
          className="flex-row flex-wrap gap-x-2"
        >
          {asked.choice.options.map(({ value, label }) => (
            <Pill
              key={value}
              label={label}
              chosen={value === choice}
              onPress={() => setChoice(value)}
            />
          ))}
        </View>
      )}
      {asked.choice && tried && !choice && <Notice tone="red" message={asked.choice.whenEmpty} />}
      {asked.text && (
        <TextField
          multiline={!figure}
          inputMode={figure && 'decimal'}
          autoFocus
          label={asked.text.label}
          placeholder={asked.text.placeholder}
          maxLength={limits.noteCharacters}
          value={draft}
          onChangeText={onDraft}
          onSubmitEditing={figure && online ? confirm : undefined}
          error={tried ? complaint : undefined}
        />
      )}
      {failure && (
        <Notice tone="red" message={failure.isUnanswered ? UNANSWERED : failure.message} />
      )}
      {!online && <Notice icon="cloud-offline-outline" message="You are offline" />}
    </Dialog>
  );
}

import { limits, MEGABYTE, type RouteInput } from '@delivery-ops/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { CallFailure } from '../../api/failure';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { bytesOf } from '../../services/picked-file';
import { ActionBar } from '../actions/ActionBar';
import { useSend } from '../actions/use-send';

type Upload = RouteInput<'checkStatementFile'>;

export function CheckFileBar(): ReactElement {
  const navigator = useNavigator();
  const [upload, setUpload] = useState<Upload>();
  const [refusal, setRefusal] = useState<CallFailure>();
  const { send, busy } = useSend(setRefusal);

  // It needs no idempotency key, since the same file twice opens nothing twice.
  async function check(input: Upload): Promise<undefined> {
    setUpload(input);
    setRefusal(undefined);
    const { id } = await call('checkStatementFile', input, {
      'content-type': 'application/octet-stream',
    });
    setUpload(undefined);
    navigator.navigate('StatementFile', { id });
  }

  async function pickFile(): Promise<void> {
    // Any type is offered, because phones and mail apps name that of a CSV in many ways.
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!file) return;
    send(async () => {
      const most = limits.statementFileMegabytes;
      if ((file.size ?? 0) > most * MEGABYTE) {
        throw new CallFailure(
          'too_large',
          `A statement file may be at most ${most} MB. Check a shorter period`,
        );
      }
      return check({ query: { name: file.name }, body: new Uint8Array(await bytesOf(file)) });
    });
  }

  const doubt = refusal?.details?.find(({ choices }) => choices);
  const close = () => setRefusal(undefined);
  return (
    <>
      <ActionBar
        actions={[
          {
            label: 'Check a file',
            icon: 'document-attach-outline',
            busy,
            onPress: () => void pickFile(),
          },
        ]}
      />
      {refusal && (
        <Dialog
          title={doubt?.message ?? 'The file was not checked'}
          onClose={close}
          buttons={<Button kind="outline" label="Close" className="flex-1" onPress={close} />}
        >
          {doubt && upload ? (
            doubt.choices?.map((column) => (
              <Button
                key={column}
                kind="soft"
                label={column}
                onPress={() =>
                  send(() =>
                    check({ ...upload, query: { ...upload.query, [doubt.field]: column } }),
                  )
                }
              />
            ))
          ) : (
            <Text tone="secondary">{refusal.message}</Text>
          )}
        </Dialog>
      )}
    </>
  );
}

import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker made a copy for us, which is not left on the phone. */
export async function bytesOf({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const copy = new File(uri);
  return copy.arrayBuffer().finally(() => copy.delete());
}

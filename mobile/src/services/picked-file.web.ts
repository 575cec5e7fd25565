import type { DocumentPickerAsset } from 'expo-document-picker';

export function bytesOf({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}

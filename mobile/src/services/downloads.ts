import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'downloads');

/** Streams a reply to a file and offers it to other apps. */
export async function saveCsv(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName);
  // The system gives up on a download that has gone silent, never on one that is flowing.
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function forgetDownloads(): void {
  if (folder().exists) folder().delete();
}

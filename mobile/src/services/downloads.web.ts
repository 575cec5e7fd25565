import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/settings';

/** A browser gathers the reply in a blob, outside the page's memory, and saves that. */
export async function saveCsv(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const request = new AbortController();
  let silence: ReturnType<typeof setTimeout> | undefined;
  function expectMore(): void {
    clearTimeout(silence);
    silence = setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
  }
  expectMore();
  const { data } = await axios.get<Blob>(url, {
    headers,
    responseType: 'blob',
    signal: request.signal,
    onDownloadProgress: expectMore,
  });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** What a browser saved is the person's own. */
export function forgetDownloads(): void {}

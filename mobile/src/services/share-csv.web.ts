/** A browser downloads the file instead. */
export async function shareCsv(fileName: string, contents: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([contents], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

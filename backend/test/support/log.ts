/** Collects what the server logs from now on, at its most talkative level. */
export function tapLog({ app: { log } }) {
  const lines = [];
  const stream = Object.getOwnPropertySymbols(log).find((key) => key.description === 'pino.stream');
  log[stream] = { write: (line) => lines.push(line) };
  log.level = 'trace';
  return lines;
}

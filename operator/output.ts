import { SECOND_MS } from '@domain/time';

const PROGRESS_EVERY_MS = 2 * SECOND_MS;

/** Standard output holds only results, so that it can be piped. Objects come out as JSON. */
export const printResult = (result: string | object) =>
  console.log(
    typeof result === 'string' ? result : JSON.stringify(result, null, 2),
  );

/** For the person at the terminal. */
export const printNote = (note: string) => {
  process.stderr.write(`${note}\n`);
};

/** A file's text within a message: short, and with nothing that a terminal would obey. */
export const quoted = (text: string) =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

/** Gives a function to call with each count of things done. Quick work prints nothing. */
export function trackProgress(things: string, total?: number) {
  let done = 0;
  let shownAtMs = Date.now();
  return (count: number) => {
    done += count;
    if (Date.now() - shownAtMs >= PROGRESS_EVERY_MS) {
      shownAtMs = Date.now();
      printNote(`${done}${total ? ` of ${total}` : ''} ${things}`);
    }
  };
}

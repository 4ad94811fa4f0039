const RADIX = 36;

let sequenceNumber = 0;

/** Unique but guessable, because Hermes has no `crypto`. Never use the result as a secret. */
export function createId(): string {
  sequenceNumber += 1;
  const randomPart = Math.floor(Math.random() * Number.MAX_SAFE_INTEGER);
  return [Date.now(), sequenceNumber, randomPart].map(part => part.toString(RADIX)).join('-');
}

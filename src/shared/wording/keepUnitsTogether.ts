/** Prevents a line break inside a measure such as "44 t", or a date such as "8 Jan 2027". */
export function keepUnitsTogether(text: string): string {
  return text.replace(/\d [a-z]+( \d{4}\b)?/gi, match => match.replaceAll(' ', '\u00a0'));
}

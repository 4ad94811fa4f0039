/** Prevents a line break between a number and the word after it, as in "44 t" or "8 Jan". */
export function keepUnitsTogether(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0');
}

const STREET_ABBREVIATIONS = new Set('RD ST DR LN CT AV BR CR MT FT PKWY BLVD HWY'.split(' '));

/** Keeps codes such as MD, US, NB and CSX in capitals. */
function capitalizeWord(word: string): string {
  const isOrdinaryWord = word.length > 2 && /[AEIOUY]/.test(word);
  return isOrdinaryWord || STREET_ABBREVIATIONS.has(word)
    ? word[0] + word.slice(1).toLowerCase()
    : word;
}

/** Some states write Interstate 695 as "IS 695". The map's spelling lets the name select the road. */
function formatFeatureName(text: string): string {
  return text.replace(/\bIS (?=\d)/g, 'I-').replace(/[A-Z][A-Z']*/g, capitalizeWord);
}

/** Returns text such as "I-695 over Greenspring Avenue". Undefined when both names are empty. */
export function formatCrossingName(
  road: string,
  relation: 'over' | 'under',
  feature: string,
): string | undefined {
  const names = [road, feature].filter(Boolean).map(formatFeatureName);
  return names.join(` ${relation} `) || undefined;
}

const STARTS_WITH_ARABIC = /^\p{Script=Arabic}/u;

/** The Arabic conjunction attaches to the next word, so it joins only two Arabic names. */
export function joinFamilyNames(groomFamilyName: string, brideFamilyName: string): string {
  const names = [groomFamilyName, brideFamilyName];
  return names.join(names.every((name) => STARTS_WITH_ARABIC.test(name)) ? ' و' : ' & ');
}

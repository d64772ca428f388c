/** Returns true if one substitution, insertion or deletion turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second || Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (first[index] === second[index]) index += 1;
  const suffixLength = Math.max(first.length, second.length) - index - 1;
  return first.endsWith(second.slice(second.length - suffixLength));
}

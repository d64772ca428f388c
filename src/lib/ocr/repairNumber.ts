import { formatDigits, toLatinDigits } from '../text/digits';

const DAY = '([٠-٣]?[٠-٩])';
const MONTH = '(٠?[١-٩]|١[٠-٢])';
const YEAR = '(١٤[٤-٦][٠-٩]|٢٠[٢-٤][٠-٩])';
/** Many fonts draw a period and the digit ٠ alike. */
const PERIOD = '(?: ?\\. ?| ٠ ?|٠)';

/** Matches an Arabic-Indic date with periods, of which any may have been read as ٠. */
export const DOTTED_DATE = `(?:${[DAY, MONTH, YEAR].join(PERIOD)}|${[YEAR, MONTH, DAY].join(PERIOD)})(?![٠-٩])`;

/** A number is printed in one digit set. Across the sets, 0 resembles ٥, 1 resembles ١ and 9 resembles ٩. */
function unifyDigitSet(text: string): string {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return countMatches(/[0-9]/g) > countMatches(/[٠-٩]/g)
    ? toLatinDigits(text.replaceAll('٥', '0'))
    : formatDigits(text.replaceAll('0', '٥'), 'arabicIndic');
}

/** Corrects the misreadings that the format of a number reveals. `text` is in visual order. */
export function repairNumber(text: string): string {
  const dateFields = text.match(`^${DOTTED_DATE}$`)?.slice(1).filter(Boolean);
  if (dateFields) return dateFields.join(text.includes(' ') ? ' . ' : '.');

  return (
    unifyDigitSet(text)
      .replace(/(\p{Nd}) (\p{Nd})/gu, '$1$2')
      // The digit ٠ is only a dot, and is easily missed at the end of a time.
      .replace(/:[٠-٥]$/, '$&٠')
      // The suffix م, to the left of a year, resembles a two.
      .replace(/^[2٢](?=(20|٢٠)\p{Nd}{2}(?!\p{Nd}))/u, '')
  );
}

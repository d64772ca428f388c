import { eq } from 'drizzle-orm';

import type { CountryCode } from '../../src/lib/api/constants';
import type { Tribe } from '../../src/lib/api/schemas';
import type { Locale } from '../../src/lib/settings/Preferences';
import type { Orm } from '../db/Database';
import { tribes } from '../db/schema';

export const TRIBE_NAME_KEYS = { ar: 'nameAr', en: 'nameEn' } as const;

/** Sorts by the name in `locale`. The order is computed here because database collations vary by installation. */
export async function listTribes(orm: Orm, countryCode: CountryCode, locale: Locale): Promise<Tribe[]> {
  const nameKey = TRIBE_NAME_KEYS[locale];
  const rows = await orm.select().from(tribes).where(eq(tribes.countryCode, countryCode));
  return rows.sort((first, second) => first[nameKey].localeCompare(second[nameKey], locale));
}

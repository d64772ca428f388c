import type { Tribe } from '../../src/lib/api/schemas';
import type { Orm } from '../db/Database';
import { isUniqueViolation } from '../db/databaseErrors';
import { tribes } from '../db/schema';

/** Adds `tribe`, or renames the one with its id. Returns false if another tribe of the country has either name. */
export async function saveTribe(orm: Orm, tribe: Tribe): Promise<boolean> {
  const { nameAr, nameEn } = tribe;
  try {
    await orm.insert(tribes).values(tribe).onConflictDoUpdate({ target: tribes.id, set: { nameAr, nameEn } });
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) return false;
    throw error;
  }
}

// valibot checks thousands of events in milliseconds, where yup would block the screen for seconds.
import * as v from 'valibot';

import { isLocalDate } from '../date/localDate';
import { LOCAL_TIME_PATTERN } from '../date/localTime';
import { ATTENDANCE_STATES, EVENT_SOURCES, IMAGE_ID_PATTERN, OCCASION_TYPES } from '../event/Event';
import {
  hasDuplicateReminders,
  MAX_REMINDER_COUNT,
  MIN_DAY_OFFSET,
  sortReminders,
} from '../reminder/Reminder';
import { APPEARANCES, LOCALES } from '../settings/Preferences';
import { NUMERAL_STYLES } from '../text/digits';
import { PREFERENCE_NAMES } from './mergePreferences';
import type { SyncState } from './SyncState';

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const timestampSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timeSchema = v.pipe(v.string(), v.regex(LOCAL_TIME_PATTERN));

const remindersSchema = v.pipe(
  v.array(
    v.object({
      dayOffset: v.pipe(v.number(), v.integer(), v.minValue(MIN_DAY_OFFSET), v.maxValue(0)),
      time: timeSchema,
      enabled: v.boolean(),
    }),
  ),
  v.maxLength(MAX_REMINDER_COUNT),
  v.check((reminders) => !hasDuplicateReminders(reminders)),
  v.transform((reminders) => sortReminders(reminders)),
);

const eventSchema = v.object({
  id: idSchema,
  occasionType: v.picklist(OCCASION_TYPES),
  subjectName: v.nullable(v.string()),
  hosts: v.array(v.string()),
  venueName: v.nullable(v.string()),
  venueMapUrl: v.nullable(v.pipe(v.string(), v.regex(/^https?:\/\//))),
  date: v.nullable(v.pipe(v.string(), v.check(isLocalDate))),
  startTime: v.nullable(timeSchema),
  endTime: v.nullable(timeSchema),
  notes: v.string(),
  reminders: remindersSchema,
  source: v.picklist(EVENT_SOURCES),
  sourceImageLocalId: v.nullable(v.pipe(v.string(), v.regex(IMAGE_ID_PATTERN))),
  rawText: v.string(),
  attendance: v.picklist(ATTENDANCE_STATES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const syncStateSchema: v.GenericSchema<SyncState> = v.object({
  resetAt: timestampSchema,
  events: v.array(eventSchema),
  tombstones: v.array(v.object({ id: idSchema, deletedAt: timestampSchema })),
  preferences: v.object({
    locale: v.picklist(LOCALES),
    numerals: v.nullable(v.picklist(NUMERAL_STYLES)),
    appearance: v.picklist(APPEARANCES),
    defaultReminders: remindersSchema,
    updatedAt: v.record(v.picklist(PREFERENCE_NAMES), timestampSchema),
  }),
});

/** Every format version keeps `formatVersion`, so that an older release can recognise a newer file. */
export const manifestSchema = v.object({
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  writtenAt: v.optional(timestampSchema, 0),
});

import type { LocalDate } from '../date/localDate';
import type { LocalTime } from '../date/localTime';
import type { Reminder } from '../reminder/Reminder';

export const OCCASION_TYPES = ['wedding', 'engagement', 'aqeeqah', 'graduation', 'dinner', 'other'] as const;
export type OccasionType = (typeof OCCASION_TYPES)[number];

export const EVENT_SOURCES = ['screenshot', 'share', 'import', 'manual'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

export const ATTENDANCE_STATES = ['unknown', 'attended', 'skipped'] as const;
export type Attendance = (typeof ATTENDANCE_STATES)[number];

export const MAX_NAME_LENGTH = 200;
export const MAX_HOST_COUNT = 20;
export const MAX_URL_LENGTH = 2000;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_RAW_TEXT_LENGTH = 20_000;

/** An image id is a plain file name, so one from a link or a backup file cannot refer to another directory. */
export const IMAGE_ID_PATTERN = /^[\w-]+\.\w+$/;

export interface EventSchedule {
  date: LocalDate | null;
  startTime: LocalTime | null;
  /** An `endTime` before `startTime` is on the next day. */
  endTime: LocalTime | null;
}

/** The fields that the event form edits. */
export interface EventDetails extends EventSchedule {
  occasionType: OccasionType;
  subjectName: string | null;
  hosts: string[];
  venueName: string | null;
  venueMapUrl: string | null;
  notes: string;
  reminders: Reminder[];
}

export interface EventOrigin {
  source: EventSource;
  sourceImageLocalId: string | null;
  rawText: string;
}

export interface NewEvent extends EventDetails, EventOrigin {
  id: string;
}

/** A saved invitation. Timestamps are milliseconds since the Unix epoch. */
export interface Event extends NewEvent {
  attendance: Attendance;
  createdAt: number;
  updatedAt: number;
}

export type EventChanges = Partial<EventDetails & Pick<Event, 'attendance'>>;

/** The record of a deleted event. It has no content, and lets the deletion reach other devices. */
export interface Tombstone {
  id: string;
  deletedAt: number;
}

export type Dated<Schedule extends EventSchedule> = Schedule & { date: LocalDate };
export type DatedEvent = Dated<Event>;

export function hasDate<Schedule extends EventSchedule>(schedule: Schedule): schedule is Dated<Schedule> {
  return schedule.date !== null;
}

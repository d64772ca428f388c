import { type Reminder, sortReminders } from '../reminder/Reminder';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { normalizeText } from '../text/normalizeText';
import type { EventDetails, EventSchedule, OccasionType } from './Event';
import { extractMapUrl } from './extractMapUrl';

export interface EventFormValues extends EventSchedule {
  occasionType: OccasionType | null;
  subjectName: string;
  hosts: string[];
  /** The text of the host input that the user has not confirmed yet. */
  pendingHost: string;
  venueName: string;
  venueMapUrl: string;
  notes: string;
  reminders: Reminder[];
}

type PartialEventDetails = { [Field in keyof EventDetails]?: EventDetails[Field] | null };

export function toEventFormValues(details: PartialEventDetails): EventFormValues {
  return {
    occasionType: details.occasionType ?? null,
    subjectName: details.subjectName ?? '',
    hosts: details.hosts ?? [],
    pendingHost: '',
    date: details.date ?? null,
    startTime: details.startTime ?? null,
    endTime: details.endTime ?? null,
    venueName: details.venueName ?? '',
    venueMapUrl: details.venueMapUrl ?? '',
    notes: details.notes ?? '',
    reminders: details.reminders ?? [],
  };
}

/** Returns `hosts` followed by `typedHost`, unless that is blank or already listed. */
export function appendHost(hosts: string[], typedHost: string): string[] {
  const host = collapseWhitespace(typedHost);
  const isListed = hosts.some((listedHost) => normalizeText(listedHost) === normalizeText(host));
  return host === '' || isListed ? hosts : [...hosts, host];
}

/** Returns the values as they are stored. Before validation a missing `occasionType` reads as `other`. */
export function toEventDetails({ pendingHost, ...values }: EventFormValues): EventDetails {
  return {
    ...values,
    occasionType: values.occasionType ?? 'other',
    subjectName: collapseWhitespace(values.subjectName) || null,
    hosts: appendHost(values.hosts, pendingHost),
    venueName: collapseWhitespace(values.venueName) || null,
    venueMapUrl: extractMapUrl(values.venueMapUrl),
    notes: values.notes.trim(),
    reminders: sortReminders(values.reminders),
  };
}

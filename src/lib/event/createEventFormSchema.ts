import { array, object, type ObjectSchema, string, type TestContext } from 'yup';

import { getAllowedDateRange, isDateInRange } from '../date/dateRange';
import { isLocalDate, type LocalDate } from '../date/localDate';
import { LOCAL_TIME_PATTERN } from '../date/localTime';
import { remindersSchema } from '../reminder/remindersSchema';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { MAX_HOST_COUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_URL_LENGTH, OCCASION_TYPES } from './Event';
import { appendHost, type EventFormValues } from './EventFormValues';
import { extractMapUrl } from './extractMapUrl';

type FieldName = keyof EventFormValues;

/** For each field, the other fields whose rules read its value. */
export const DEPENDENT_FIELDS: Partial<Record<FieldName, FieldName[]>> = {
  hosts: ['subjectName'],
  pendingHost: ['subjectName', 'hosts'],
  startTime: ['date', 'endTime'],
};

function getFormValues(context: TestContext): EventFormValues {
  return context.parent;
}

function getAllHosts(context: TestContext): string[] {
  const { hosts, pendingHost } = getFormValues(context);
  return appendHost(hosts, pendingHost);
}

const textSchema = string().defined();

const nameSchema = textSchema.test(
  'length',
  'nameTooLong',
  (name) => collapseWhitespace(name).length <= MAX_NAME_LENGTH,
);

const subjectNameSchema = nameSchema.test(
  'required',
  'nameRequired',
  (name, context) => collapseWhitespace(name) !== '' || getAllHosts(context).length > 0,
);

const hostsSchema = array(textSchema)
  .defined()
  .test('count', 'tooManyHosts', (_, context) => getAllHosts(context).length <= MAX_HOST_COUNT)
  .test('length', 'nameTooLong', (_, context) =>
    getAllHosts(context).every((host) => host.length <= MAX_NAME_LENGTH),
  );

const timeSchema = string().nullable().defined().matches(LOCAL_TIME_PATTERN, 'timeInvalid');

const endTimeSchema = timeSchema
  .test(
    'start',
    'startTimeRequired',
    (endTime, context) => endTime === null || getFormValues(context).startTime !== null,
  )
  .test(
    'duration',
    'endEqualsStart',
    (endTime, context) => endTime === null || endTime !== getFormValues(context).startTime,
  );

const mapUrlSchema = textSchema.test('url', (text, { createError }) => {
  if (collapseWhitespace(text) === '') return true;
  const url = extractMapUrl(text);
  if ((url ?? text).length > MAX_URL_LENGTH) return createError({ message: 'urlTooLong' });
  return url !== null || createError({ message: 'urlInvalid' });
});

/**
 * Returns the schema of the event form. Its messages are keys of the `validation` translations.
 * `storedDate` is exempt from the year range, so that an old event stays editable.
 */
export function createEventFormSchema(
  today: LocalDate,
  storedDate: LocalDate | null,
): ObjectSchema<EventFormValues> {
  const isAllowedDate = (date: LocalDate): boolean =>
    date === storedDate || (isLocalDate(date) && isDateInRange(date, getAllowedDateRange(today)));

  return object({
    occasionType: string()
      .oneOf(OCCASION_TYPES)
      .nullable()
      .defined()
      .test('required', 'occasionRequired', (type) => type !== null),
    subjectName: subjectNameSchema,
    hosts: hostsSchema,
    pendingHost: textSchema,
    date: string()
      .nullable()
      .defined()
      .test(
        'required',
        'dateRequired',
        (date, context) => date !== null || getFormValues(context).startTime === null,
      )
      .test('range', 'dateOutOfRange', (date) => date === null || isAllowedDate(date)),
    startTime: timeSchema,
    endTime: endTimeSchema,
    venueName: nameSchema,
    venueMapUrl: mapUrlSchema,
    notes: textSchema.trim().max(MAX_NOTES_LENGTH, 'notesTooLong'),
    reminders: remindersSchema,
  });
}

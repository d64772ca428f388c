import type { ValidationError } from 'yup';

import { createEventFormSchema } from './createEventFormSchema';
import { type EventFormValues, toEventFormValues } from './EventFormValues';

const VALID_VALUES = toEventFormValues({ occasionType: 'wedding', subjectName: 'فهد' });
const REMINDER = { dayOffset: 0, time: '09:00', enabled: true };
const buildNames = (count: number) => Array.from({ length: count }, (_, index) => `host ${index}`);

function listErrors(values: Partial<EventFormValues>, storedDate: string | null = null) {
  return createEventFormSchema('2027-01-12', storedDate)
    .validate({ ...VALID_VALUES, ...values }, { abortEarly: false })
    .then(() => [])
    .catch((error: ValidationError) => error.inner.map(({ path, message }) => `${path}: ${message}`));
}

describe('createEventFormSchema', () => {
  it.each<[string, Partial<EventFormValues>]>([
    ['a subject alone', {}],
    ['a host alone', { subjectName: '', hosts: ['سعد'] }],
    ['an unconfirmed host alone', { subjectName: '', pendingHost: 'سعد' }],
    ['the first day of last year', { date: '2026-01-01' }],
    ['the last day of the year after next', { date: '2029-12-31' }],
    ['an end before the start', { date: '2027-01-14', startTime: '21:00', endTime: '01:00' }],
    [
      'values at every limit',
      { subjectName: 'ف'.repeat(200), hosts: buildNames(20), notes: 'ن'.repeat(5000) },
    ],
  ])('accepts %s', async (_description, values) => {
    expect(await listErrors(values)).toEqual([]);
  });

  it.each<[string, Partial<EventFormValues>]>([
    ['occasionType: occasionRequired', { occasionType: null }],
    ['subjectName: nameRequired', { subjectName: ' \u200f\u00a0' }],
    ['subjectName: nameTooLong', { subjectName: 'ف'.repeat(201) }],
    ['hosts: tooManyHosts', { hosts: buildNames(20), pendingHost: 'سعد' }],
    ['hosts: nameTooLong', { pendingHost: 'س'.repeat(201) }],
    ['date: dateRequired', { startTime: '20:00' }],
    ['date: dateOutOfRange', { date: '2025-12-31' }],
    ['date: dateOutOfRange', { date: '2030-01-01' }],
    ['endTime: startTimeRequired', { date: '2027-01-14', endTime: '23:00' }],
    ['endTime: endEqualsStart', { date: '2027-01-14', startTime: '20:00', endTime: '20:00' }],
    ['venueMapUrl: urlInvalid', { venueMapUrl: 'javascript:alert(1)' }],
    ['venueMapUrl: urlTooLong', { venueMapUrl: `https://maps.example.com/${'a'.repeat(2000)}` }],
    ['notes: notesTooLong', { notes: 'ن'.repeat(5001) }],
    ['reminders: duplicateReminder', { reminders: [REMINDER, { ...REMINDER, enabled: false }] }],
  ])('reports %s', async (expectedError, values) => {
    expect(await listErrors(values)).toEqual([expectedError]);
  });

  it('exempts the stored date from the year range', async () => {
    expect(await listErrors({ date: '2024-05-01' }, '2024-05-01')).toEqual([]);
  });
});

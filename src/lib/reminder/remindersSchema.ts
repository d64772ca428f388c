import { array, boolean, number, object, string } from 'yup';

import { LOCAL_TIME_PATTERN } from '../date/localTime';
import { hasDuplicateReminders, MAX_REMINDER_COUNT, MIN_DAY_OFFSET } from './Reminder';

const reminderSchema = object({
  dayOffset: number().required().integer().min(MIN_DAY_OFFSET).max(0),
  time: string().required().matches(LOCAL_TIME_PATTERN),
  enabled: boolean().required(),
});

export const remindersSchema = array(reminderSchema)
  .defined()
  .max(MAX_REMINDER_COUNT, 'tooManyReminders')
  .test('unique', 'duplicateReminder', (reminders) => !hasDuplicateReminders(reminders));

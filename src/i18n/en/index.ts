export { common, errors } from './common';
export { date } from './date';
export { detail, event, home } from './event';
export { form, validation } from './form';
export { notifications, reminders } from './reminders';

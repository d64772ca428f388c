export { common, errors } from './common';
export { date } from './date';
export { calendar, detail, event, home, search } from './event';
export { form, validation } from './form';
export { notifications, reminders } from './reminders';
export { onboarding } from './onboarding';
export { privacy, settings } from './settings';
export { capture, captureGuide, paste, review } from './capture';
export { network, registration, submissions, tribes, verification } from './tribes';

export const network = {
  offline: 'Could not connect. Check your internet and try again.',
  timeout: 'The reply took too long. Check your internet and try again.',
  serverError: 'Something went wrong on our side. Try again shortly.',
  connectToView: 'Connect to view',
  loadFailed: 'Could not load',
  cachedOffline: 'No connection. Showing the last saved version.',
  cachedFailure: 'Could not refresh. Showing the last saved version.',
  updatedAt: 'Updated at {{time}}',
  refresh: 'Refresh',
  retryAfter_one: 'You can try again in a minute.',
  retryAfter_other: 'You can try again in {{count, digits}} minutes.',
};

export const tribes = {
  title: 'Tribe weddings',
  subtitle: 'See the busy nights before you book',
  country: 'Country',
  countries: { SA: 'Saudi Arabia', AE: 'UAE', KW: 'Kuwait', QA: 'Qatar', BH: 'Bahrain', OM: 'Oman' },
  tribe: 'Tribe',
  tribePlaceholder: 'Choose',
  chooseTribe: 'Choose your tribe',
  search: 'Search for your tribe',
  firstVisit: {
    title: 'Your tribe’s nights in one calendar',
    message: 'See how many weddings each night has, and register yours so your relatives know.',
  },
  unlisted: {
    title: 'Tribe not listed?',
    message: 'We are sorry. The list is not complete yet, and we keep adding to it.',
    contact: 'We are sorry, and would be glad to add it. Write to {{email, isolate}}',
    write: 'Write to us',
  },
  entryCount_zero: 'No approved weddings on this night',
  entryCount_one: '{{count, digits}} wedding on this night',
  entryCount_other: '{{count, digits}} weddings on this night',
  register: 'Register my wedding',
};

export const registration = {
  groomFamilyName: 'Groom’s family',
  brideFamilyName: 'Bride’s family',
  familyPlaceholder: 'Family name only',
  city: 'City',
  phone: 'Mobile number',
  phonePlaceholder: 'We text a code to this number',
  publicFields:
    'Everyone can see only the date, the two family names and the city. Your number is never shown.',
  submit: 'Send for review',
  done: {
    title: 'Congratulations!',
    message: 'We have your submission. It appears in the tribe calendar once our staff have reviewed it.',
    action: 'Track your submission',
  },
  errors: {
    familyNameRequired: 'Type the family name',
    cityRequired: 'Type the city',
    tooLong: 'The name is longer than {{maxLength, digits}} characters',
    dateOutOfRange: 'Choose today or a later day',
    phoneInvalid: 'Type a valid Gulf mobile number, with its country code if it is from another country',
  },
};

export const verification = {
  title: 'Verify number',
  sendCode: 'Send me a code',
  prompt: 'Enter the code sent to {{phone}}',
  code: 'Confirmation code',
  resend: 'Send a new code',
  resendAfter_one: 'You can ask for a new code in {{count, digits}} second',
  resendAfter_other: 'You can ask for a new code in {{count, digits}} seconds',
  attemptsLeft_one: '{{count, digits}} try left',
  attemptsLeft_other: '{{count, digits}} tries left',
};

export const submissions = {
  title: 'My submissions',
  status: { pending: 'Pending', approved: 'Approved', rejected: 'Rejected' },
  reason: 'Reason: {{reason, isolate}}',
  reviewNote: 'One of our staff reviews every submission before it appears in the tribe calendar.',
  empty: {
    title: 'No submissions yet',
    message:
      'When you register a wedding you can follow it here. If you did so on another phone, recover it with your number.',
    verified: 'The number you confirmed has no submissions. If you used another number, try that one.',
  },
  recover: 'Recover submissions',
  recoverOther: 'Recover another number’s submissions',
  recoverHint: 'Type the number you registered with, and we will send it a code.',
  expired: 'Confirm your number again to update your submissions.',
};

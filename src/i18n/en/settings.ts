export const settings = {
  locale: 'Language',
  numerals: 'Numerals',
  appearance: 'Appearance',
  appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },
  defaultReminders: 'Default reminders',
  defaultRemindersHint: 'For new invitations only. Tap one to change its time.',
  notifications: 'Notifications',
  notificationStatus: {
    granted: 'On',
    denied: 'Off. Turn them on in your phone’s settings',
    undetermined: 'Allow them to get your reminders',
  },
  exactAlarms: 'Remind me exactly on time',
  exactAlarmsHint: 'Allow “Alarms & reminders”, or a reminder can be an hour late',
  share: 'Share the app',
  shareMessage: 'Try Mawajeeb: it keeps your invitations and reminds you in time.',
  version: 'Mawajeeb, version {{version, isolate}}',
};

export const privacy = {
  title: 'Privacy',
  summary: 'What stays on your phone and what is sent',
  introduction: 'Mawajeeb has no account, no adverts and no tracking.',
  sections: { local: 'Stays with you', sent: 'Sent to us', linked: 'Linked to you' },
  items: {
    images: {
      title: 'Your images',
      message:
        'Read on your phone and never uploaded. If a screenshot does not look like an invitation, its text is neither kept nor sent.',
    },
    events: {
      title: 'Your invitations and reminders',
      message: 'Kept on your phone. What you type into an invitation never reaches us.',
    },
    cloud: {
      title: 'Your backup',
      message: 'In your own iCloud or your phone’s own backup. We cannot read it.',
    },
    text: {
      title: 'An invitation’s text',
      message:
        'To pick out the name, date and venue, after phone, account and card numbers are removed. We do not keep it.',
    },
    tribes: {
      title: 'The tribe calendar',
      message:
        'The tribe and month you look at. If you register a wedding, everyone can see its date, family names and city.',
    },
    phone: {
      title: 'Your mobile number',
      message: 'Kept only with a wedding you register, and seen only by its reviewer.',
    },
    installId: {
      title: 'A random number for this app',
      message:
        'It reaches us with your internet address, to prevent misuse, and changes when you delete your data.',
    },
  },
};

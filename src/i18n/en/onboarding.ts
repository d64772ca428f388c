export const onboarding = {
  tagline: 'Never miss an invitation',
  features: {
    capture: 'Take a screenshot and it is saved',
    reminders: 'Reminders the night before and on the day',
    privacy: 'No account, and your photos stay on your phone',
  },
  start: 'Get started',
  skip: 'Skip',
  sample: { title: 'Wedding of Fahad', venue: 'Al Reem Hall' },
  notifications: {
    title: 'Timely reminders',
    message:
      'One reminder the night before and one that morning, so you can arrange the gift and the drive. For that we need to send you notifications.',
    allow: 'Turn on reminders',
  },
  photos: {
    title: 'Just take a screenshot',
    message:
      'With photo access, new screenshots are read on your phone and the invitations among them are saved. Only an invitation’s text is sent, to pick out its details. No image is uploaded.',
    allow: 'Turn on auto-capture',
  },
};

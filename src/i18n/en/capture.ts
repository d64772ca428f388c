export const capture = {
  methods: {
    photo: { title: 'From a photo', message: 'Read on your phone, never uploaded' },
    paste: { title: 'Paste text', message: 'An invitation message you copied' },
    manual: { title: 'Type it yourself', message: 'The occasion, name and date' },
  },
  failed: 'Could not add the invitation. Check that your phone has free space and try again.',
  howItWorks: 'How capture works',
  auto: { title: 'Auto-capture', message: 'From new screenshots' },
  withoutPermission: 'Share from any app, or type it yourself',
  image: { title: 'Invitation image', message: 'Show it at the door' },
  imageUnavailable: { title: 'Image unavailable', message: 'An image stays only on the phone that saved it' },
};

export const captureGuide = {
  title: 'How capture works',
  otherWays: 'Without photo access',
  items: {
    screenshot: { title: 'Take a screenshot', message: 'When an invitation arrives in any app.' },
    read: {
      title: 'It is read on your phone',
      message:
        'Every time you open Mawajeeb, and sometimes in the background if your phone allows. If it looks like an invitation, only its text is sent to pick out the details.',
    },
    review: {
      title: 'Check it and save',
      message: 'You get a notification, and reminders start once you save.',
    },
    share: {
      title: 'Share it to Mawajeeb',
      message: 'Tap Share on the image or message and choose Mawajeeb.',
    },
    add: { title: 'Add it in the app', message: 'Pick a photo, paste the text or type it yourself.' },
  },
  enabled: 'Auto-capture is on.',
  denied: 'Auto-capture needs access to all photos.',
};

export const paste = {
  placeholder: 'Paste the invitation message here',
  fromClipboard: 'Paste what you copied',
  privacy:
    'The text is sent to pick out its details, after phone and account numbers are removed. We do not keep it.',
  errors: {
    empty: 'Paste the invitation’s text first',
    tooLong: 'The text is longer than {{maxLength, digits}} characters. Paste only the invitation',
    clipboardEmpty: 'No copied text was found. Copy the invitation message and come back',
    saveFailed: '$t(errors.saveFailed)',
  },
};

export const review = {
  title: 'Review',
  batchTitle: 'Review {{current, digits}} of {{total, digits}}',
  readingBatch: 'Reading image {{current, digits}} of {{total, digits}}',
  listTitle: 'Needs review',
  draftCount_one: '{{count, digits}} invitation needs review',
  draftCount_other: '{{count, digits}} invitations need review',
  noRemindersYet: 'Reminders start once you check and save',
  rawText: 'Invitation text',
  copyText: 'Copy text',
  openText: 'Show the whole text',
  openImage: 'Enlarge the invitation image',
  duplicate: 'You already have an invitation with this title and date.',
  openDuplicate: 'Show it',
  discard: 'Discard',
  discardDialog: {
    title: 'Discard this draft?',
    message: 'It is removed from Mawajeeb only. The original stays where it is.',
    confirm: 'Discard draft',
  },
  empty: { title: 'All reviewed', message: 'What you screenshot or share waits here until you save it.' },
  closed: { title: 'Already reviewed', message: 'You have saved this invitation or discarded its draft.' },
  uncertain: {
    occasionType: 'Check the occasion',
    subjectName: 'Check the name',
    hosts: 'Check the hosts’ names',
    venueName: 'Check the venue',
    venueMapUrl: 'Check the link',
    date: 'Check the date on the invitation',
    startTime: 'Check the time',
    endTime: 'Check the end time',
  },
  status: {
    reading: { title: 'Reading the image…', message: 'It is read on your phone and never uploaded.' },
    parsing: { title: 'Picking out the details…' },
    ready: { title: 'Ready to review' },
    offline: {
      title: 'Needs review, and you are offline',
      message: 'The details fill in when you are back online. You can also type them yourself.',
    },
    waiting: {
      title: 'Could not get the details yet',
      message: 'We will try again later. You can also type them yourself.',
    },
    retriesExhausted: {
      title: 'Could not get the details',
      message: 'We tried several times. Try again or type them yourself.',
    },
    noText: {
      title: 'No text found in the image',
      message: 'Try a clearer image, or type the details yourself.',
    },
    unreadable: {
      title: 'Could not open the image',
      message: 'Try another image, or type the details yourself.',
    },
    unsupported: {
      title: 'This phone cannot read Arabic in images',
      message: 'Update your phone’s system, or type the details yourself.',
    },
    textTooLong: {
      title: 'The text is too long to read',
      message: 'Share only the invitation, or type the details yourself.',
    },
  },
};

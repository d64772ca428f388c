export const sync = {
  featureName: { live: 'Sync and backup', deviceBackup: 'Backup' },
  status: {
    working: { summary: 'Updating your copy…', explanation: 'You can keep using the app.' },
    upToDate: {
      summary: 'Up to date in iCloud',
      explanation:
        'Your invitations reach your other devices and return on a new phone. Images stay on this phone.',
    },
    deviceBackup: {
      summary: 'Part of your phone’s backup',
      explanation:
        'Your invitations, without images, return on a reinstall or a new phone if backup is on in your phone’s settings. Your phone updates it about once a day.',
    },
    offline: {
      summary: 'You are offline',
      explanation: 'Your invitations are safe on this phone and reach iCloud when you are back online.',
    },
    unavailable: {
      summary: 'iCloud is off',
      explanation:
        'Open your phone’s Settings, tap your name, then iCloud, and turn on iCloud Drive and Mawajeeb. Your invitations are safe on this phone.',
    },
    quotaExceeded: {
      summary: 'Mawajeeb’s iCloud storage is full',
      explanation:
        'Your invitations are safe on this phone. Export a backup, then delete old invitations to resume syncing.',
    },
    updateRequired: {
      summary: 'Update the app',
      explanation:
        'A newer version of Mawajeeb saved one of your copies. Update the app to get its invitations.',
    },
    corruptSnapshot: {
      summary: 'One copy is damaged',
      explanation:
        'It could not be read and was left as it is. This phone’s invitations are saved in a good copy.',
    },
    failed: {
      summary: 'Could not update your copy',
      explanation: 'Your invitations are safe on this phone. We will try again when you next open the app.',
    },
  },
};

export const backup = {
  title: 'Backup file',
  export: 'Export a backup',
  exportHint: 'To keep, or to move between iPhone and Android',
  import: 'Import a backup',
  importHint: 'Preview before importing',
  working: 'Preparing the file…',
  toAdd: 'To be added to yours',
  toUpdate: 'To be updated from the newer copy in the file',
  importNote: 'Nothing will be deleted. Images are not included.',
  confirmImport: 'Import',
  imported: 'Imported.',
  nothingNew: 'Nothing new: you already have everything in this file.',
  exportFailed: 'Could not export the backup. Check that your phone has free space and try again.',
  errors: {
    wrongFile: 'This is not a Mawajeeb backup file. Nothing was changed.',
    corrupt: 'The file is incomplete or damaged, so export it again. Nothing was changed.',
    newerFormat: 'The file is from a newer version, so update the app first. Nothing was changed.',
    tooLarge: 'The file holds more than {{maxMegabytes, digits}} MB. Nothing was changed.',
    unreadable: 'Could not open the file. Save it to your phone and try again.',
  },
};

export const deleteAll = {
  title: 'Delete all data',
  warning: 'This cannot be undone, unless you have exported a backup file.',
  phone: {
    title: 'Everything on this phone',
    message: 'Invitations, drafts, their images, reminders and settings.',
  },
  cloud: {
    title: 'Your cloud copy and other phones',
    message: 'Their invitations are cleared too, when they next connect.',
  },
  submissions: {
    title: 'Tribe submissions stay',
    message: 'What you registered in a tribe calendar stays with us.',
  },
  confirmationWord: 'delete',
  prompt: 'To confirm, type “{{word}}”',
  confirm: 'Delete everything',
  failed: 'The deletion did not finish. Try again.',
};

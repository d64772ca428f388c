export const common = {
  appName: 'Mawajeeb',
  listSeparator: ', ',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  continue: 'Continue',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  retry: 'Try again',
  copied: 'Copied',
  loading: 'Loading',
  progress: '{{current, digits}} of {{total, digits}}',
  hideKeyboard: 'Hide keyboard',
  openSettings: 'Open settings',
  goHome: 'Go to my invitations',
  tabs: { index: 'Home', calendar: 'Calendar', tribes: 'Tribes', settings: 'Settings' },
  leave: {
    title: 'Leave without saving?',
    message: 'What you entered here is not saved yet.',
    confirm: 'Leave without saving',
    cancel: 'Keep editing',
  },
};

export const errors = {
  saveFailed:
    'Could not save. What you entered is still here. Check that your phone has free space and try again.',
  changeFailed: 'Could not save the change. Check that your phone has free space and try again.',
  crash: { title: 'Something went wrong', message: 'Your invitations are safe. Try again.' },
  storage: {
    title: 'Could not open your invitations',
    message:
      'Nothing was deleted. Check that your phone has free space and the app is up to date, then try again.',
  },
  notFound: { title: 'Page not found', message: 'The link may be old or incomplete.' },
};

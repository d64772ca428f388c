export const event = {
  occasion: {
    wedding: 'Wedding',
    engagement: 'Engagement',
    aqeeqah: 'Aqeeqah',
    graduation: 'Graduation',
    dinner: 'Dinner',
    other: 'Other',
  },
  add: 'Add invitation',
  conflict: 'Clash',
  noDate: 'No date',
  noTime: 'No time',
  ongoing: 'Now',
  count_zero: 'No invitations',
  count_one: '{{count, digits}} invitation',
  count_other: '{{count, digits}} invitations',
  attendance: {
    future: { attended: 'Going', skipped: 'Not going' },
    past: { attended: 'Attended', skipped: 'Didn’t go' },
  },
};

export const home = {
  title: 'Invitations',
  carousel: 'This week’s invitations',
  filters: 'Show invitations',
  filter: { upcoming: 'Upcoming', past: 'Past', undated: 'No date', all: 'All' },
  pastMonth: '{{month}} (past)',
  empty: {
    all: {
      title: 'No invitations yet',
      message: 'Add your first one from a photo or a message, or type it yourself.',
    },
    upcoming: {
      title: 'Nothing coming up',
      message: 'Add the next invitation you receive and we will remind you in time.',
    },
    past: { title: 'No past invitations', message: 'An invitation moves here once its day has passed.' },
    undated: {
      title: 'Every invitation has a date',
      message: 'Invitations without a date appear here.',
    },
  },
};

export const detail = {
  venue: 'Venue',
  unnamedVenue: 'Event location',
  openMap: 'Open in maps',
  openMapFailed: 'Could not open the link. Check it under Edit.',
  addMapUrl: 'Add maps link',
  copyVenue: 'Copy name',
  addDate: 'Add the date',
  addDateHint: 'To start reminders and show it in the calendar',
  addVenue: 'Add the venue',
  host: 'Host',
  hosts: 'Hosts',
  notes: 'Notes',
  deleteDialog: {
    title: 'Delete this invitation?',
    message: '“{{title, isolate}}” and its reminders will be removed.',
    confirm: 'Delete invitation',
  },
  notFound: {
    title: 'Invitation not found',
    message: 'It may have been deleted on this phone or on your other one.',
  },
};

export const calendar = {
  monthCount_zero: 'No invitations this month',
  monthCount_one: '{{count, digits}} invitation this month',
  monthCount_other: '{{count, digits}} invitations this month',
  noEvents: 'No events',
  addOnDate: 'Add an invitation on this day',
};

export const search = {
  label: 'Search your invitations',
  open: 'Search',
  placeholder: 'Name, venue, note…',
  clear: 'Clear search',
  prompt: { title: 'Find an invitation', message: 'Type a name, a host, a venue or a word from your notes.' },
  noResults: { title: 'No results', message: 'Try fewer words, or part of the name.' },
};

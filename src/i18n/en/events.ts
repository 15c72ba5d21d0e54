export const events = {
  detailTitle: 'Event',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  range: '{{start}}–{{end}}',
  rangeEnd: 'to {{end}}',
  from: 'From {{date}}, {{time}}',
  until: 'Until {{date}}, {{time}}',
  location: '{{venue}}, {{municipality}}',
  openMap: 'Open map',
  attendancePoints: '+{{points, number}} pt for attending',
  statuses: { upcoming: 'Upcoming', running: 'On now', checkedIn: 'Checked in', ended: 'Ended' },
  emptyDay: { title: 'No events on this day', message: 'Choose a day with a dot.' },
  emptyMonth: { title: 'No events this month', message: 'Try another month or area.' },
  showNext: 'Next event: {{date}}',
  notFound: {
    title: 'Event not found',
    message: 'It may have been cancelled or moved.',
    action: 'See the calendar',
  },
};

export const checkIn = {
  title: 'Check in',
  enterAgain: 'Enter the code again',
  hints: {
    upcoming: 'Check-in opens on {{date}} at {{time}}',
    running: 'You will find the code at the venue',
    checkedIn: 'Thank you for coming',
    ended: 'Check-in has closed',
    offline: 'You need a connection to check in',
  },
  method: 'How to check in',
  methods: { keyboard: 'Type code', camera: 'Scan QR code' },
  code: 'Event code',
  codeHint: 'It is displayed at the venue. Lower case is fine.',
  submit: 'Send code',
  scanHint: 'Hold the venue’s QR code inside the frame.',
  scanAgain: 'Scan again',
  invalidQrCode: 'That QR code is not a check-in code.',
  cameraDeniedTitle: 'We can’t use the camera',
  cameraDeniedMessage: 'Allow the camera in your phone’s settings, or type the code instead.',
  confirmation: 'You are checked in',
  balance: 'Balance {{points, number}} pt',
};

export const bloodPressurePage = {
  title: 'Blood pressure page',
  subtitle: 'Why and how to measure at home',
  loadFailed: 'Cannot load page',
  unavailable: 'The page is not available at the moment. Please try again shortly.',
  addRecord: 'Add a reading',
};

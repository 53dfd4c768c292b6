export const en = {
  emptyTitle: 'What time is it there?',
  emptyMessage:
    'Add cities to see their time and to find an hour that suits everyone.',
  addCity: 'Add a city',
  cities: 'Cities',
  moveToTop: 'Move to top',
  nowHere: 'Your time now',
  meetingHere: 'Meeting at your time',
  now: 'Now',
  meetingTime: 'Meeting time',
  date: 'Date',
  sharedHours:
    'Slide to plan a meeting. In the green part it is between 9 and 6 for everyone.',
  noSharedHours:
    "Slide to plan a meeting. These cities' working hours don't all overlap with yours.",
  sameTime: 'Same time',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  day: 'Day',
  night: 'Night',
  daysAhead_one: 'Next day',
  daysAhead_other: '{{count}} days later',
  daysBehind_one: 'Day before',
  daysBehind_other: '{{count}} days earlier',
};

export const standby = {
  inactiveTitle: 'Go on standby',
  inactiveMessage: 'Be seen for last-minute work',
  activeTitle: "You're on standby",
  untilToday: 'Bookers can see you until {{time}}',
  untilTomorrow: 'Visible until {{time}} tomorrow',
  description:
    "When a job for your act comes up within {{distance}} of {{town}} in the next 48 hours, we'll tell you at once and the booker can offer it straight to you.",
  changeArea: 'Change area',
  duration: 'For how long?',
  requiresPro: 'Standby is part of Understudy Pro.',
  start: 'Start standby',
  started: 'Standby is on',
  stopped: 'Standby is off',
};

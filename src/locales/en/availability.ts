export const availability = {
  title: 'Days off',
  introduction:
    "Tap the days you can't work. You'll get no job alerts for them, and no offers unless you apply.",
  upcoming: 'Coming up',
  empty: 'No days off yet. Bookers can reach you on any day.',
  range: '{{firstDate}} – {{lastDate}}',
  remove: 'Remove {{dates}}',
  bookingConflict: "You're still booked on {{date}}. A day off doesn't cancel it.",
  switchLabel: 'Day off',
  switchDescription: 'No alerts, and no offers unless you apply',
};

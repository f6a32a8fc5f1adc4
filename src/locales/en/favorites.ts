export const favorites = {
  title: 'Trusted list',
  introduction: {
    booker:
      'They hear about your jobs straight away, and you can send them an offer without waiting for them to apply.',
    performer: "When you can't make a booking, suggest one of these people to take your place.",
  },
  emptyTitle: 'Who would you call first?',
  emptyMessage:
    "Tap the heart on a performer's profile to keep them here. Swap profile links with the people you already work with.",
  shareProfile: 'Share my profile',
  remove: 'Remove {{name}} from your trusted list',
  added: 'Added to your trusted list',
  removed: 'Removed from your trusted list',
  undo: 'Undo',
};

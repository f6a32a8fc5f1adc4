export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  earlier: 'Earlier',
  unread: 'Unread',
  emptyTitle: 'All quiet',
  emptyMessage: {
    performer: 'Offers, messages and changes to your jobs will appear here.',
    booker: 'Applications, replies and messages about your jobs will appear here.',
  },
  channelName: 'Jobs, offers and messages',
  push: {
    promptTitle: 'Hear the moment it matters',
    promptMessage: {
      performer: 'An offer can run out in 15 minutes. Let us tell you as soon as one arrives.',
      booker: 'Let us tell you as soon as someone applies, accepts or drops out.',
    },
    enable: 'Turn on notifications',
    denied: "Notifications are off on this phone, so you'll only see updates in the app.",
  },
};

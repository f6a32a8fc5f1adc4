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
    promptMessage: {
      performer: 'Get notified the moment an offer arrives.',
      booker: 'Get notified when someone applies or replies.',
    },
    enable: 'Turn on',
    denied: "Notifications are off on this phone, so you'll only see updates in the app.",
  },
};

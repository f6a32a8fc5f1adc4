export const notifications = {
  title: 'Notifications',
  channelName: 'Jobs, offers and messages',
};

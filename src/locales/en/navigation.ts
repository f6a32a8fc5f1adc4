export const navigation = {
  feed: 'Find work',
  home: 'Home',
  schedule: 'My stuff',
  messages: 'Messages',
  profile: 'Profile',
  postJob: 'Post a job',
  notFoundTitle: "That link doesn't work",
  notFoundMessage: 'It may be incomplete, or meant for a newer version of Understudy.',
  goHome: 'Go home',
  crashTitle: 'We lost our place',
  crashMessage: 'This screen stopped unexpectedly. Your jobs, bookings and messages are safe.',
};

export const notices = {
  title: 'Notices',
  menuHint: 'From the prefecture and your town',
  unread: 'Unread',
  read: 'Read',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  urgent: 'Important',
  urgentNotice: 'Important notice',
  urgentNotices: '{{noticeCount}} important notices',
  private: 'For you',
  openLink: 'Open the website',
  empty: {
    title: 'No notices',
    message: 'The bell on Home shows a dot when the prefecture or your town sends one.',
  },
};

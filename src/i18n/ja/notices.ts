export const notices = {
  title: 'お知らせ',
  menuHint: '県や市町からのご案内',
  unread: '未読',
  read: '既読',
  unreadCount_one: '未読 {{count}}件',
  unreadCount_other: '未読 {{count}}件',
  urgent: '重要',
  urgentNotice: '重要なお知らせ',
  urgentNotices: '重要なお知らせ {{noticeCount}}件',
  private: 'あなたへ',
  openLink: 'ウェブサイトを開く',
  empty: {
    title: 'お知らせはありません',
    message: '県や市町からお知らせが届くと、ホームのベルに印がつきます。',
  },
};

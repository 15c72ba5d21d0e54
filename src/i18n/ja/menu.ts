export const menu = {
  profile: 'プロフィール',
  cardNumber: 'カード番号 {{cardNumber}}',
  settings: '設定',
  accountAndHelp: 'アカウントとヘルプ',
  transfer: '引き継ぎ',
  transferDetail: '機種変更のときに使います',
  recoveryCode: '復旧コード',
  recoveryCodeDetail: '紛失や故障に備えます',
  exportData: 'データの書き出し',
  exportDataDetail: '記録をファイルに保存します',
  help: 'ヘルプ',
  deleteAccount: 'アカウントの削除',
  about: 'このアプリについて',
  version: 'バージョン {{version}}',
};

export const display = {
  title: '画面と文字',
  theme: '画面の色',
  themes: { dark: 'ダーク', light: 'ライト', system: '自動' },
  themeHint: '「自動」は、スマホの設定に合わせます。',
  language: '言語',
  languages: { ja: '日本語', en: 'English' },
  textSize: '文字の大きさ',
  textSizes: { standard: '標準', large: '大', extraLarge: '特大' },
  textSizeHint: 'スマホの設定より、さらに大きくできます。',
};

export const legal = {
  terms: '利用規約',
  privacy: 'プライバシーポリシー',
};

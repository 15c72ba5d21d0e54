export const editProfile = {
  municipality: 'お住まいの市町村',
  saved: 'プロフィールを保存しました',
};

export const deleteAccount = {
  warningTitle: '削除すると元に戻せません',
  warningMessage: '引き継ぎや復旧のコードも無効になります。',
  categoriesTitle: '削除されるもの',
  categories: {
    records: { title: 'すべての歩数と健康記録', detail: '血圧、体重、食事、健診の記録' },
    points: {
      title: '{{points, number}}ポイントと特典カード',
      detail: 'ポイントとイベント参加の履歴も消えます',
    },
    profile: {
      title: 'プロフィールと通知の設定',
      detail: 'グループとランキングからも外れます',
    },
  },
  alternativesTitle: '削除する前に',
  transferTitle: '機種変更ですか？',
  transferDetail: '削除せずに、引き継ぎをご利用ください',
  submit: 'アカウントを削除する',
  confirmTitle: '本当に削除しますか？',
  confirmMessage:
    '「{{nickname}}」のすべての記録と{{points, number}}ポイントを削除します。元には戻せません。',
  confirm: '完全に削除する',
  keep: '削除しない',
};

export const scheduledDeletion = {
  title: '{{date}}にアカウントを削除します',
  message:
    'メールで削除のご依頼がありました。記録とポイントを残すには、下のボタンを押してください。',
  cancel: '削除を取り消す',
  cancelled: '削除を取り消しました',
  notScheduled: 'この削除は取り消し済みです',
};

export const appUpdate = {
  title: 'アプリを更新してください',
  message: 'このバージョンは使えません。更新しても、記録や未送信のデータは消えません。',
  openStore: 'ストアで更新する',
  storeUnavailable:
    'ストアを開けませんでした。ストアのアプリで「さんポイント」を検索してください。',
};

export const termsUpdate = {
  title: '規約の改定',
  description: '利用規約などを改定しました。内容をご確認のうえ、同意をお願いします。',
  changes: '変更点',
  alternatives: '同意しなくても使える機能',
  postpone: 'あとで確認する',
};

export const profile = {
  nickname: 'ニックネーム',
  nicknameHint: '本名は使わないでください。',
  birthYear: '生まれた年',
  birthYearWithEra: '{{year}}年（{{eras}}）',
  eraYear: '{{era}}\u2060{{eraYear}}年',
  firstEraYear: '{{era}}元年',
  eras: { meiji: '明治', taisho: '大正', showa: '昭和', heisei: '平成', reiwa: '令和' },
  sex: '性別',
  sexes: { m: '男性', f: '女性', other: 'その他' },
  demographicsHint: '生まれた年と性別は、目標歩数の提案と同年代との比較に使います。',
  height: '身長',
  heightHint: '歩いた距離の計算に使います。',
};

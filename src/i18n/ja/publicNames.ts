export const publicNames = {
  title: '名前の表示',
  anonymous: '匿名',
  hidden: '非表示の名前',
  ownSection: 'ランキングとグループでのあなたの名前',
  showNickname: '「{{nickname}}」と表示',
  appearAnonymously: '匿名で表示',
  anonymityHint:
    '匿名にすると、過去の分も含め、すべてのランキングから名前がすぐに消えます。順位とポイントは変わりません。',
  anonymityOn: '匿名にしました',
  anonymityOff: '次の更新からニックネームが表示されます',
  blockedTitle: 'ニックネームは表示されていません',
  hiddenByStaff: '運営が非表示にしました。名前を変更してから、下のアドレスへご連絡ください。',
  filtered: '使えない言葉や文字、連絡先が含まれています。',
  changeNickname: 'ニックネームを変更',
  otherSection: 'ほかの人やグループの名前',
  hidingHint:
    '不快な名前を見かけたら、ランキングやメンバー一覧でその名前を押してください。非表示や通報ができます。',
  unhideAll: '非表示をすべて解除（{{nameCount}}件）',
  hide: '名前を非表示にする',
  hideDetail: 'このスマホだけの設定です',
  unhide: '名前を再び表示する',
  report: '名前を通報する',
  reportDetail: '運営が内容を確認します',
  reportQuestion:
    '不適切な名前として通報しますか？このスマホでは非表示になります。通報したことは相手に伝わりません。',
  confirmReport: '通報する',
  reported: '通報しました。ご協力ありがとうございます。',
};

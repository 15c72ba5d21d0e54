export const transfer = {
  modes: { issue: 'コード発行', enter: 'コード入力' },
  kinds: {
    transfer: {
      title: '新しいスマホに引き継ぐ',
      description:
        '暗証番号を決めて、コードを発行します。コードは{{dayCount}}日間有効です。以前に発行した引き継ぎコードは使えなくなります。',
      issue: '引き継ぎコードを発行',
      codeLabel: '引き継ぎコード',
      stepsTitle: '新しいスマホでの操作',
      firstStep: 'さんポイントをインストール',
      secondStep: '「前のスマホから引き継ぐ」を押す',
      thirdStep: 'コードと暗証番号を入力',
      thirdStepDetail: '引き継ぐと、このスマホでは使えなくなります',
    },
    recovery: {
      title: '紛失や故障に備える',
      description:
        '復旧コードと暗証番号があれば、このスマホがなくても記録とポイントを取り戻せます。有効期限はありません。',
      issue: '復旧コードを発行',
      codeLabel: '復旧コード（表示は今回限りです）',
      stepsTitle: '大切に保管してください',
      firstStep: 'コードを紙に書き写すか、「共有」で自分あてにメールする',
      secondStep: '暗証番号は別の場所に控える',
      thirdStep: '必要になったら、新しいスマホで入力',
      thirdStepDetail: '最初の画面で「前のスマホから引き継ぐ」を押します',
    },
  },
  pin: '暗証番号',
  newPinHint:
    'お好きな数字{{pinLength}}けたを決めてください。誕生日や、キャッシュカードと同じ番号は避けましょう。',
  pinConfirmation: '暗証番号（確認）',
  validation: {
    invalidCode: '英数字{{codeLength}}文字のコードを入力してください',
    invalidPin: '数字{{pinLength}}けたで入力してください',
    pinMismatch: '暗証番号が一致しません',
  },
  validity: '{{time}}まで、1回だけ有効',
  allUploaded: '記録はすべて送信済みです',
  reissue: 'コードを発行し直す',
  warningTitle: '暗証番号は誰にも教えないでください',
  warningMessage:
    'コードと暗証番号を知っている人は、あなたのアカウントを使えます。県の職員がお尋ねすることはありません。',
};

export const recoveryCode = {
  statuses: {
    none: {
      title: '大切な記録を守りましょう',
      message:
        '復旧コードを控えておくと、スマホをなくしたり壊したりしても、記録とポイントを取り戻せます。',
    },
    active: {
      title: '復旧コードは発行済みです',
      message:
        '控えをなくした場合は、発行し直してください。以前のコードは、「コードを控えました」を押すまで使えます。',
    },
    used: {
      title: '復旧コードは使用済みです',
      message: 'コードを使えるのは1回だけです。次に備えて、新しいコードを発行してください。',
    },
    locked: {
      title: '復旧コードがロックされました',
      message: '間違った暗証番号が繰り返し入力されました。新しいコードを発行してください。',
    },
  },
  setUp: '発行する',
  dismiss: '今はしない',
  validity: '期限なし、1回だけ有効',
  share: '共有',
  shareText:
    'さんポイントの復旧コード：{{code}}\n新しいスマホで「前のスマホから引き継ぐ」を押し、このコードと暗証番号を入力してください。',
  confirmSaved: 'コードを控えました',
};

export const restore = {
  link: '前のスマホから引き継ぐ',
  title: 'このスマホに引き継ぐ',
  description:
    '前のスマホの「メニュー」→「引き継ぎ」で発行したコード、または復旧コードを入力してください。',
  code: '引き継ぎコード・復旧コード',
  codeHint: '英数字{{codeLength}}文字です。小文字でも入力できます。',
  pinHint:
    'コードの発行時に決めた番号です。{{attemptCount}}回まちがえると、コードがロックされます。',
  submit: '引き継ぐ',
  help: 'コードがない場合',
  lockedMessage:
    '暗証番号の誤りが{{attemptCount}}回ありました。記録は消えていません。前のスマホで新しいコードを発行してください。前のスマホがない場合は、ご連絡いただくと復旧コードのロックを解除できます。',
  refusedTitle: '正しく入力しても使えないとき',
  refusedMessage:
    '使用済み、期限切れ、再発行前のコードは使えません。引き継ぎコードの期限は{{dayCount}}日間です。前のスマホで再発行できない場合は、復旧コードを使うか、下記へご連絡ください。',
  openHelp: 'ヘルプを見る',
  unavailable: 'アカウントを確認できません',
  welcomeBack: 'おかえりなさい',
  completeTitle: '引き継ぎが完了しました',
  completeMessage: '{{nickname}}さんの記録と{{points, number}}ポイントを、このスマホで使えます。',
  downloadingTitle: '記録を受信しています',
  downloadingMessage: '{{nickname}}さん、受信中でも先へ進めます。',
  downloadFailedTitle: '記録がまだ届いていません',
  downloadFailedMessage: '{{reason}}記録はサーバーに残っています。',
  remindersTitle: '通知は再設定が必要です',
  remindersDetail: '通知と画面の設定は引き継がれません',
  stepsTitle: '今日の歩数は多いほうを使います',
  stepsDetail: '2台のスマホの歩数は合計されません',
  healthAccess:
    '歩数の読み取りは、スマホごとの設定です。次の画面で、「{{provider}}」の歩数を読み取ってよいかをお尋ねします。',
};

export const replaceAccount = {
  title: 'このスマホには、すでにアカウントがあります',
  message:
    'コードを入力すると、「{{nickname}}」（{{points, number}} pt）から別のアカウントに変わります。先に、今のアカウントをどうするか選んでください。',
  keep: '今のアカウントを残す',
  keepDetail: 'あとで戻せるように、復旧コードを発行します',
  delete: '今のアカウントを削除する',
  deleteDetail: '削除したあと、「前のスマホから引き継ぐ」を押します',
};

export const sessionEnd = {
  transferred: {
    title: '別のスマホに引き継ぎました',
    message:
      'ポイントと送信済みの記録は、新しいスマホで使えます。お心当たりがない場合は、下記へご連絡ください。',
  },
  deleted: {
    title: 'アカウントを削除しました',
    message:
      'ご利用ありがとうございました。いつでも新しく始められます。お心当たりがない場合は、下記へご連絡ください。',
  },
  tokenRevoked: {
    title: 'アカウントは引き継ぎ済みか、削除済みです',
    message:
      'このスマホでは使えなくなりました。お心当たりがない場合は、復旧コードを入力するか、下記へご連絡ください。',
  },
  unknown: {
    title: 'アカウントは引き継ぎ済みか、削除済みです',
    message:
      'このスマホには記録が残っています。お心当たりがない場合は、消去せずに復旧コードを入力するか、下記へご連絡ください。',
  },
  missing: {
    title: 'アカウントが見つかりません',
    message:
      '記録はこのスマホにしか残っていないかもしれません。新しく始める前に書き出すか、下記へご連絡ください。',
  },
  unsentTitle: 'このスマホにしかない記録',
  unsentMessage: '次の記録は未送信です。消去の前にメモすると、あとで入力できます。',
  share: '一覧を共有',
  export: '記録を書き出す',
  erase: '消去して続ける',
  restore: 'コードを入力して戻す',
  checkAgain: 'もう一度確認する',
  startAgain: '新しく始める',
  confirmTitle: 'このスマホの記録を消去しますか？',
  confirmMessage: '消去すると元に戻せません。登録し直して、0ポイントから始めます。',
};

export const failure = {
  unreachable: '通信できませんでした。インターネットの接続を確認して、もう一度お試しください。',
  timeout: '通信に時間がかかっています。電波のよい場所で、もう一度お試しください。',
  permission_denied: 'サーバーが受け付けませんでした。内容とスマホの日時を確認してください。',
  storage_failed: 'スマホに保存できませんでした。空き容量を確認してください。',
  unexpected: '問題が起きました。もう一度お試しください。',
  invalid_argument: '入力内容に誤りがあります。確認して、もう一度お試しください。',
  session_revoked: 'このスマホでは、このアカウントを使えなくなりました。',
  rate_limited: '試した回数が多すぎます。1時間ほど待ってから、もう一度お試しください。',
  invalid_code: 'コードが違います。確認して、もう一度入力してください。',
  name_not_allowed: 'この名前は使えません。別の名前にしてください。',
  already_in_group: 'すでにグループに参加しています。',
  not_in_group: 'このグループのメンバーではありません。',
  not_group_owner: 'この操作ができるのは、グループの代表者だけです。',
  group_full: 'このグループは満員です。',
  event_not_found: 'このイベントは見つかりませんでした。中止された可能性があります。',
  event_not_started: 'イベントはまだ始まっていません。',
  event_ended: 'イベントは終了しました。',
  already_checked_in: 'すでにチェックイン済みです',
  invalid_credentials: 'コードまたは暗証番号が違います',
  code_locked:
    '暗証番号を5回間違えたため、このコードは使えません。元のスマホで新しいコードを発行してください。',
};

export const validation = {
  required: '入力してください',
  notSelected: '選んでください',
  notNumber: '数字で入力してください（小数点は1つまで）',
  notInteger: '整数で入力してください',
  outOfRange: '{{min, number}}〜{{max, number}}の範囲で入力してください',
  invalidLength: '{{min}}〜{{max}}文字で入力してください',
  invalidCharacters: '改行など、使えない文字が含まれています',
};

export const bloodPressurePage = {
  title: '血圧のページ',
  subtitle: '家庭で測る理由と測り方',
  loadFailed: 'ページを読み込めません',
  unavailable: 'ただいまページを表示できません。しばらくしてから、もう一度お試しください。',
  addRecord: '血圧を記録する',
};

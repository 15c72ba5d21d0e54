export const recordTypes = { bp: '血圧', weight: '体重', diet: '食事', checkup: '健診・検診' };

export const dietItems = { vegetables: '野菜', breakfast: '朝食', lessSalt: '減塩' };

export const checkupKinds = {
  specific: '特定健診',
  cancer: 'がん検診',
  dental: '歯科健診',
  other: 'その他の健診',
};

export const records = {
  listSeparator: '・',
  deletedValue: '削除した記録',
};

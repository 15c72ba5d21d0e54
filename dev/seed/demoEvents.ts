/** The check-in code of every seeded event. */
export const DEMO_CHECK_IN_CODE = 'WALK25';

export const DEMO_EVENTS = {
  townWalk: {
    title: '萩城下町ウォーキング',
    titleEn: 'Castle town walk',
    description:
      '保健師と一緒に、城下町の約4kmをゆっくり歩きます。飲み物を持って、歩きやすい靴でお越しください。参加は無料で、申し込みは不要です。',
    descriptionEn:
      'An easy 4 km walk through the old town with a public health nurse. Bring water and comfortable shoes. Free, with no booking needed.',
    venue: '中央公園',
    venueEn: 'Central Park',
    category: 'walk',
    points: 20,
  },
  walkingWeek: {
    title: 'ときわ湖一周ウォーク週間',
    titleEn: 'Lake Tokiwa walking week',
    description:
      '期間中のお好きな日に、湖のまわりを歩きましょう。コードは正面入口に掲示しています。',
    descriptionEn: 'Walk around the lake on any day you like. The code is at the main entrance.',
    venue: 'ときわ公園',
    venueEn: 'Tokiwa Park',
    url: 'https://example.jp/walking-week',
    points: 30,
  },
  cookingClass: {
    title: 'おいしい減塩料理教室',
    titleEn: 'Low-salt cooking class',
    description: '管理栄養士と、だしを生かした3品を作ります。エプロンと三角巾をお持ちください。',
    descriptionEn: 'Cook three dashi-based dishes with a dietitian. Bring an apron.',
    venue: '保健センター',
    venueEn: 'Health Centre',
    category: 'food',
    applicationText: '前日までに電話でお申し込みください',
    feeText: '材料費 300円',
    phone: '083-000-0100',
    url: 'https://example.jp/cooking',
    points: 15,
  },
  exerciseClass: {
    title: 'いきいき健康体操',
    titleEn: 'Gentle exercise class',
    description:
      'いすに座ったままできる体操です。はじめての方も歓迎します。室内用の靴をお持ちください。',
    descriptionEn: 'Exercises that you can do seated. Beginners are welcome. Bring indoor shoes.',
    venue: '市民体育館',
    venueEn: 'Civic Gymnasium',
    category: 'exercise',
    points: 10,
  },
  healthFair: {
    title: '血圧測定会と健康相談',
    titleEn: 'Blood pressure check and advice',
    description: '血圧と野菜の摂取量を無料で測れます。結果について、保健師に相談できます。',
    descriptionEn: 'Have your blood pressure and vegetable intake measured, and talk to a nurse.',
    venue: '地域交流センター',
    venueEn: 'Community Centre',
    category: 'checkup',
    points: 15,
  },
  sleepLecture: {
    title: '眠りと健康の講演会',
    titleEn: 'A talk on sleep and health',
    description: 'よく眠るための工夫を、医師がわかりやすくお話しします。',
    descriptionEn: 'A doctor explains simple ways to sleep better.',
    venue: '文化ホール',
    venueEn: 'Culture Hall',
    category: 'lecture',
    feeText: '無料',
    points: 10,
  },
};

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
    municipalityId: '35204',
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
    municipalityId: '35202',
    points: 30,
  },
  cookingClass: {
    title: 'おいしい減塩料理教室',
    titleEn: 'Low-salt cooking class',
    description: '管理栄養士と、だしを生かした3品を作ります。エプロンと三角巾をお持ちください。',
    descriptionEn: 'Cook three dashi-based dishes with a dietitian. Bring an apron.',
    venue: '保健センター',
    venueEn: 'Health Centre',
    municipalityId: '35203',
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
    municipalityId: '35204',
    points: 10,
  },
  healthFair: {
    title: '血圧測定会と健康相談',
    titleEn: 'Blood pressure check and advice',
    description: '血圧と野菜の摂取量を無料で測れます。結果について、保健師に相談できます。',
    descriptionEn: 'Have your blood pressure and vegetable intake measured, and talk to a nurse.',
    venue: '市民センター',
    venueEn: 'Community Centre',
    municipalityId: '35201',
    points: 15,
  },
};

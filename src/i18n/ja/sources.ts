export const sources = {
  title: '出典',
  link: '出典を見る',
  disclaimer:
    'さんポイントは医療機器ではなく、病気の診断、治療、予防を行うものではありません。数値は目安です。健康やお薬のことは、医師にご相談ください。',
  mapData: '地図とコース',
  entries: {
    bloodPressureThreshold: {
      heading: '家庭血圧の目安',
      summary:
        '家庭で測った血圧の平均が {{threshold.systolic}}/{{threshold.diastolic}} mmHg 以上の場合が、高血圧の基準とされています。',
      title: '高血圧管理・治療ガイドライン2025',
      publisher: '日本高血圧学会',
    },
    bloodPressureMethod: {
      heading: '血圧の測り方',
      summary: '朝と晩に、いすに座って1〜2分休んでから2回測り、平均を見ます。',
      title: '家庭血圧の測定方法',
      publisher: '大迫（おおはさま）研究。日本高血圧学会の2019年版ガイドラインの解説',
    },
    bloodPressureAdvice: {
      heading: 'とても高い値が出たとき',
      summary:
        '少し待って測り直し、高いままのときは、すぐに医療機関に連絡します。胸の痛み、息切れ、しびれ、話しにくさなどがあるときは、待たずに119番で救急車を呼びます。',
      title: 'When To Call 911 About High Blood Pressure',
      publisher: 'アメリカ心臓協会（英語）。日本の救急は119番',
    },
    bmi: {
      heading: 'BMI',
      summary:
        '体重（kg）を身長（m）の2乗で割った値です。日本肥満学会の基準では、18.5未満が低体重、25以上が肥満とされています。',
      title: 'e-ヘルスネット「BMI」',
      publisher: '厚生労働省',
    },
    stepGuide: {
      heading: '歩数の目安',
      summary:
        '成人は1日約{{adultSteps, number}}歩以上、高齢者は1日約{{seniorSteps, number}}歩以上が推奨されています。',
      title: '健康づくりのための身体活動・運動ガイド2023',
      publisher: '厚生労働省',
    },
    calories: {
      heading: '消費カロリー',
      summary:
        '1.05 × 体重（kg）× 距離（km）で計算します。指針の換算式（1.05 × メッツ・時 × 体重）をもとに、1 km の歩行を1メッツ・時とみなした、このアプリ独自の概算です。',
      title: '健康づくりのための運動指針2006',
      publisher: '厚生労働省',
    },
    medicalCost: {
      heading: '医療費削減の目安',
      summary:
        '1歩あたり{{yenPerStep}}円で計算します。国の資料が紹介する研究結果のひとつで、値は研究によって異なります。ご自身の医療費が減ることを示すものではありません。',
      title: '健康・医療・福祉のまちづくりの推進',
      publisher: '国土交通省',
    },
  },
};

/** The publications behind each health figure and piece of advice in the app. */
export const SOURCE_URLS = {
  bloodPressureThreshold: 'https://www.jpnsh.jp/guideline.html',
  bloodPressureMethod:
    'https://ohasama-study.jp/%e5%ae%b6%e5%ba%ad%e8%a1%80%e5%9c%a7%e3%81%ae%e6%b8%ac%e5%ae%9a%e6%96%b9%e6%b3%95',
  bloodPressureAdvice:
    'https://www.heart.org/en/health-topics/high-blood-pressure/understanding-blood-pressure-readings/when-to-call-911-for-high-blood-pressure',
  bmi: 'https://kennet.mhlw.go.jp/information/information/dictionary/metabolic/ym-002.html',
  stepGuide:
    'https://www.mhlw.go.jp/stf/seisakunitsuite/bunya/kenkou_iryou/kenkou/undou/index.html',
  calories: 'https://www.mhlw.go.jp/shingi/2006/07/dl/s0725-9f-4.pdf',
  medicalCost: 'https://www.mlit.go.jp/toshi/toshi_machi_tk_000055.html',
};

export type SourceId = keyof typeof SOURCE_URLS;

export const SOURCE_IDS_BY_TOPIC = {
  bloodPressure: ['bloodPressureThreshold', 'bloodPressureMethod', 'bloodPressureAdvice'],
  weight: ['bmi'],
  stepGoal: ['stepGuide'],
  estimates: ['calories', 'medicalCost'],
  /** Its credits come from the prefecture's files. */
  map: [],
} satisfies Record<string, SourceId[]>;

export type SourceTopic = keyof typeof SOURCE_IDS_BY_TOPIC;

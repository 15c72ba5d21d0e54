import type { Language } from '../../../src/domain/language';

const ja = {
  title: '家庭で血圧を測りましょう',
  introduction:
    '高血圧には、自覚症状がほとんどありません。毎日同じ条件で測ると、ふだんの血圧と、その変化がわかります。',
  stepsHeading: '正しい測り方',
  steps: [
    {
      action: '上腕で測る血圧計を使います',
      detail: 'カフ（腕帯）を二の腕に巻き、心臓と同じ高さにします。',
    },
    {
      action: '座って1〜2分休みます',
      detail: '静かな部屋で、足を組まずに座ります。測る間は話をしません。',
    },
    { action: '1度に2回測ります', detail: '高くても低くても、2回とも記録しましょう。' },
  ],
  occasions: [
    {
      heading: '朝に測るとき',
      conditions: ['起きてから1時間以内', 'トイレをすませたあと', 'お薬と朝食の前'],
    },
    { heading: '夜に測るとき', conditions: ['寝る前'] },
  ],
  thresholdHeading: '受診の目安',
  thresholdUnit: 'mmHg 以上',
  thresholdAdvice:
    '家庭で5日以上測った平均が、上は135以上、または下は85以上のときは、医師にご相談ください。',
  disclaimer:
    '日本高血圧学会が示す家庭血圧の測り方にもとづいています。診断に代わるものではありません。ご自身の判断でお薬をやめたり、量を変えたりしないでください。',
};

const en: typeof ja = {
  title: 'Measure your blood pressure at home',
  introduction:
    'High blood pressure rarely has symptoms. Measuring the same way every day shows your usual level and how it changes.',
  stepsHeading: 'How to measure',
  steps: [
    {
      action: 'Use an upper-arm cuff',
      detail: 'Wrap it around your upper arm, level with your heart.',
    },
    {
      action: 'Sit for 1–2 minutes first',
      detail: 'Choose a quiet room, keep your legs uncrossed and do not talk.',
    },
    { action: 'Take two readings each time', detail: 'Record both, whether high or low.' },
  ],
  occasions: [
    {
      heading: 'In the morning',
      conditions: ['Within an hour of waking', 'After the toilet', 'Before medicine and breakfast'],
    },
    { heading: 'In the evening', conditions: ['Before bed'] },
  ],
  thresholdHeading: 'When to see a doctor',
  thresholdUnit: 'mmHg or more',
  thresholdAdvice:
    'See a doctor if your home average over five days or more reaches 135 for the upper number or 85 for the lower.',
  disclaimer:
    'Based on the Japanese Society of Hypertension’s guidance on home measurement. This is not a diagnosis. Do not stop or change your medicine without asking your doctor.',
};

export const BLOOD_PRESSURE_TEXT: Record<Language, typeof ja> = { ja, en };

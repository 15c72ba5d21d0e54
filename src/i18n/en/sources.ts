export const sources = {
  title: 'Sources',
  link: 'See the sources',
  disclaimer:
    'Sanpoint is not a medical device. It does not diagnose, treat, cure or prevent any condition. Its figures are guides: ask a doctor about your health and your medicine.',
  mapData: 'Map and course',
  entries: {
    bloodPressureThreshold: {
      heading: 'Home blood pressure',
      summary:
        'A home average of {{threshold.systolic}}/{{threshold.diastolic}} mmHg or more is the criterion for high blood pressure.',
      title: 'Guidelines for the Management of Elevated Blood Pressure and Hypertension 2025',
      publisher: 'Japanese Society of Hypertension (in Japanese)',
    },
    bloodPressureMethod: {
      heading: 'How to measure',
      summary: 'Morning and evening, sit for 1–2 minutes, take two readings and use their average.',
      title: 'Measure your blood pressure at home',
      publisher: 'Japanese Society of Hypertension (in Japanese)',
    },
    bloodPressureAdvice: {
      heading: 'A very high reading',
      summary:
        'Rest and measure again. If it stays high or you have symptoms, get medical help straight away.',
      title: 'When To Call 911 About High Blood Pressure',
      publisher: 'American Heart Association. In Japan, call 119',
    },
    bmi: {
      heading: 'BMI',
      summary:
        'Weight in kg divided by the square of height in m. For adults, from 18.5 to under 25 is the standard range.',
      title: 'e-Health Net: BMI',
      publisher: 'Ministry of Health, Labour and Welfare (in Japanese)',
    },
    stepGuide: {
      heading: 'Daily steps',
      summary:
        'The guide recommends about {{adultSteps, number}} steps a day for adults, and {{seniorSteps, number}} for older people.',
      title: 'Physical Activity and Exercise Guide for Health Promotion 2023',
      publisher: 'Ministry of Health, Labour and Welfare (in Japanese)',
    },
    calories: {
      heading: 'Calories',
      summary:
        '1.05 × weight in kg × distance in km. This is the guide’s formula (1.05 × MET-hours × weight), roughly counting each kilometre as one MET-hour.',
      title: 'Exercise Guide for Health Promotion 2006',
      publisher: 'Ministry of Health, Labour and Welfare (in Japanese)',
    },
    medicalCost: {
      heading: 'Medical cost estimate',
      summary:
        '¥{{yenPerStep}} a step. It is one of several study results that the government cites, and they differ. It does not predict your own medical costs.',
      title: 'Guidelines for step surveys to assess the health effects of town planning',
      publisher: 'Ministry of Land, Infrastructure, Transport and Tourism (in Japanese)',
    },
  },
};

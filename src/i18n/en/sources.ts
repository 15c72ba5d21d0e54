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
      title: 'How to measure home blood pressure',
      publisher:
        'The Ohasama Study, explaining the Japanese Society of Hypertension’s 2019 guidelines (in Japanese)',
    },
    bloodPressureAdvice: {
      heading: 'A very high reading',
      summary:
        'Wait a little and measure again. If it stays high, contact a doctor straight away. With symptoms such as chest pain, shortness of breath, numbness or difficulty speaking, call 119 for an ambulance without waiting.',
      title: 'When To Call 911 About High Blood Pressure',
      publisher: 'American Heart Association. In Japan, call 119',
    },
    bmi: {
      heading: 'BMI',
      summary:
        'Weight in kg divided by the square of height in m. The Japan Society for the Study of Obesity classes under 18.5 as underweight, and 25 or more as obese.',
      title: 'e-Health Net: BMI',
      publisher: 'Ministry of Health, Labour and Welfare (in Japanese)',
    },
    stepGuide: {
      heading: 'Daily steps',
      summary:
        'The guide recommends about {{adultSteps, number}} steps or more a day for adults, and {{seniorSteps, number}} or more for older people.',
      title: 'Physical Activity and Exercise Guide for Health Promotion 2023',
      publisher: 'Ministry of Health, Labour and Welfare (in Japanese)',
    },
    calories: {
      heading: 'Calories',
      summary:
        '1.05 × weight in kg × distance in km. The guide’s formula is 1.05 × MET-hours × weight. Counting each kilometre as one MET-hour is this app’s own approximation.',
      title: 'Exercise Guide for Health Promotion 2006',
      publisher: 'Ministry of Health, Labour and Welfare (in Japanese)',
    },
    medicalCost: {
      heading: 'Medical cost estimate',
      summary:
        '¥{{yenPerStep}} a step. It is one of several study results that the government cites, and they differ. It does not predict your own medical costs.',
      title: 'Promoting town planning for health, medical care and welfare',
      publisher: 'Ministry of Land, Infrastructure, Transport and Tourism (in Japanese)',
    },
  },
};

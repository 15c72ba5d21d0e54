export const help = {
  topics: {
    points: {
      title: 'How points work',
      summary: 'Earning, the daily limit and benefits',
      sections: [
        {
          heading: 'Up to {{dailyCap}} pt a day',
          body: 'Step points, at most {{maxStepPoints}} a day, count first. A record added after the limit is saved but earns nothing. Event points are on top of the limit. Days follow Japan time.',
        },
        {
          heading: 'Check-up points arrive over several days',
          body: 'Of the {{checkupPoints}} pt, you get what fits under the day’s limit at once. The rest follows on later days when you open the app, up to {{deferredLimit}} pt a day.',
        },
        {
          heading: 'Adding, changing and deleting',
          body: 'You can add a record up to {{entryAgeDays}} days late. Daily records earn from the day you signed up. Deleting a record on the day it earned removes its points. After that day, they stay. Steps you type in earn no points.',
        },
        {
          heading: 'Using your benefits',
          body: 'When you reach a tier, you get a benefit card to show at partner shops. Using it does not spend your points. Some shops give more for a higher card.',
        },
        {
          heading: 'Finding a shop',
          body: 'Partner shops are listed below your benefit card. Search by name or benefit, and tap a shop for its hours, map and phone number.',
        },
        {
          heading: 'Cards expire, points do not',
          body: 'The app tells you when your card is about to expire. Some cards count only the points of one fiscal year, April to March. Last year’s card works until its own expiry date.',
        },
      ],
    },
    records: {
      title: 'Blood pressure and weight',
      summary: 'What “High” means, and the doctor’s report',
      sections: [
        {
          heading: 'Save everything at once',
          body: 'Enter two readings, your medicine and a note. Then tap Weight or Diet and fill those in too: one tap saves them all. To correct a value, tap it in Records.',
        },
        {
          heading: 'Morning and evening are kept apart',
          body: 'By your phone’s clock, 3:00–11:59 is morning and 18:00–2:59 is evening. A reading after midnight belongs to the evening before. The weight chart uses each day’s first weight.',
        },
        {
          heading: '“High” is not a diagnosis',
          body: 'It marks a systolic or diastolic value at or above the guide for home readings, {{pressureGuide}} mmHg. If your doctor gave you a target, tap “Set doctor’s target” below the blood pressure chart. Never change your medicine without asking your doctor.',
        },
        {
          heading: 'Reminders to measure',
          body: 'Turn on the morning and evening reminders separately, in Menu → Notifications. A reminder is skipped once you have recorded that reading.',
        },
        {
          heading: 'Showing your doctor',
          body: 'The chart screen makes a PDF of your readings, medicine, notes and weight, which you can print or send.',
        },
      ],
    },
    rankings: {
      title: 'How rankings work',
      summary: 'Averages, and when they update',
      sections: [
        {
          heading: 'Average steps a day',
          body: 'Your steps in the week or month are divided by its days so far, including today. A day without steps counts as 0. Weeks run from Monday to Sunday. Equal averages share a rank.',
        },
        {
          heading: 'Updated every hour',
          body: 'Your steps are uploaded when you open the app. You can also see last week and last month.',
        },
        {
          heading: 'Groups and municipalities',
          body: 'A group is ranked once it has {{minMemberCount}} members, by the average of all of them. A municipality’s average is over the residents who used the app in that period.',
        },
        {
          heading: 'Inviting people to a group',
          body: 'On the Group screen, press Invite to send a link or show a QR code. People join only when they press Join. Members who have not opened the app this week or month are listed as “Not sent yet”.',
        },
        {
          heading: 'Steps that are left out',
          body: 'Steps you type in, and days with more than {{stepLimit, number}} steps, are not ranked.',
        },
        {
          heading: 'What others see',
          body: 'Only your nickname, average steps and rank. You can choose to be anonymous in the Menu.',
        },
      ],
    },
    contests: {
      title: 'Team contests',
      summary: 'How to enter, and how teams are ranked',
      sections: [
        {
          heading: 'Take part as a group',
          body: 'Contests appear on the Group screen. The organiser enters the group by the day before the start.',
        },
        {
          heading: 'The team is fixed at the start',
          body: 'Joining or leaving the group later changes nothing. A team with too few or too many members at the start is not ranked.',
        },
        {
          heading: 'Daily steps per member',
          body: 'Each day counts up to the contest’s cap, and a day without steps counts as 0. Steady walking by everyone beats one long hike.',
        },
        {
          heading: 'Final {{lateUploadDays}} days after the end',
          body: 'Open the app by then to send your steps. You can look at the result at any time afterwards.',
        },
      ],
    },
    steps: {
      title: 'If steps are missing',
      summary: 'Settings to check on your phone',
      sections: [
        {
          heading: 'Refresh your steps',
          body: 'Pull down on Home to read your steps again. Each time you open the app it reads the last {{readDays}} days, and once a day up to {{maxReadDays}}. Open it at least once a week.',
        },
        {
          heading: 'Phone settings that interfere',
          body: 'Battery saver and battery optimisation can stop your step-counting app, so exempt it from them. Flight mode and data saver delay uploads. Keep the date and time set automatically.',
        },
        {
          heading: 'If you typed steps on the wrong day',
          body: 'Choose that day under “Enter steps”, then remove its steps.',
        },
        {
          heading: 'If another app shows a different number',
          body: 'Steps typed into Apple Health or Health Connect are not counted. Steps measured by both a phone and a watch count once. A watch’s steps appear after it has synced with your phone.',
        },
      ],
    },
    course: {
      title: 'The course and stamps',
      summary: 'How your steps take you around the prefecture',
      sections: [
        {
          heading: 'Every step counts',
          body: 'You start in your own municipality on the day you join, and move as far as you walk. Steps you type in count too; days with more than {{stepLimit, number}} steps do not. Moving house does not move your start.',
        },
        {
          heading: 'Stamps',
          body: 'Each municipality gives you a stamp when you arrive, and again on every later lap. Stamps earn no points. They move with you to a new phone.',
        },
      ],
    },
    goals: {
      title: 'Your goal and weekly summary',
      summary: 'Finding a pace that suits you',
      sections: [
        {
          heading: 'Your daily goal',
          body: 'We suggest a little more than your recent average, up to the national guide for your age. If your goal stops fitting, Home suggests another, at most once a month. A new goal applies from that day, and earlier goal days stay.',
        },
        {
          heading: 'Your step history',
          body: 'Open it from the chart on Home. It shows each day, the last 12 months and your totals since you joined.',
        },
        {
          heading: 'Last week',
          body: 'From Monday, Home looks back on your week. You can turn on a reminder for it in Menu, under Notifications.',
        },
      ],
    },
    events: {
      title: 'Events and notices',
      summary: 'How to take part, and how you hear of changes',
      sections: [
        {
          heading: 'Taking part',
          body: 'If an event says “Booking needed”, apply first in the way that its page describes. While it is on, check in by typing the code at the venue or scanning its QR code.',
        },
        {
          heading: 'Cancelled or postponed events',
          body: 'A cancelled event is marked, with the reason. Once the app receives a change, it removes your reminder or moves it to the new date. An entry in your phone’s calendar does not change by itself.',
        },
        {
          heading: 'Notices',
          body: 'Notices from the prefecture and your town arrive when you open the app. Read them from the bell on Home or from Menu. An important one stays at the top of Home until you read it.',
        },
      ],
    },
    transfer: {
      title: 'Changing phones',
      summary: 'Transfer, and lost or broken phones',
      sections: [
        {
          heading: 'If it is lost or broken',
          body: 'Tap “Restore from old phone” on the new phone, and enter your recovery code and its PIN. Issue that code in advance, from Menu → Recovery code.',
        },
        {
          heading: 'If a code is refused',
          body: 'A code stops working once it is used, expired or replaced by a newer one. {{attemptCount}} wrong PINs lock it. Issue a new code on your old phone.',
        },
        {
          heading: 'If you have no old phone and no working code',
          body: 'We hold no name or email address for you, so the app cannot restore your account. If your recovery code is locked, contact us with your nickname and, if you have it, your card number.',
        },
        {
          heading: 'What stays on the old phone',
          body: 'Open Sanpoint on the old phone once more. It lists any entries that were never uploaded, so that you can enter them again, and then lets you erase its copy of your records.',
        },
        {
          heading: 'Before you remove the app',
          body: 'If you remove the app or reset your phone, you may lose your account. Issue a recovery code first.',
        },
      ],
    },
    account: {
      title: 'Your account and data',
      summary: 'Card number, updates, export and deletion',
      sections: [
        {
          heading: 'Your card number',
          body: 'It is near the top of Menu. Give it when you contact us. “Write an email” adds it for you.',
        },
        {
          heading: 'When the app or its terms change',
          body: 'The app may ask you to update it, or to agree to revised terms. Your records are kept, and you can still open your benefit card.',
        },
        {
          heading: 'Keeping a copy',
          body: 'Menu → Export my data saves your steps and health records as a file that a spreadsheet can open.',
        },
        {
          heading: 'Deleting your account',
          body: 'Menu → Delete account takes effect at once, and cannot be undone. A request by email waits {{deletionDelayDays}} days, and until then you can cancel it on Home.',
        },
      ],
    },
    estimates: {
      title: 'The yen estimate',
      summary: 'What yen, distance and calories mean',
      sections: [
        {
          heading: 'The yen figure is an estimate',
          body: 'It is the medical cost that walking may save, at ¥{{yenPerStep}} a step. {{exampleSteps, number}} steps come to ¥{{exampleYen, number}}. It is not money that you receive, or a promise that your own costs will fall.',
        },
        {
          heading: 'Distance and calories',
          body: 'Distance is estimated from your steps and height, and calories from that distance and your latest weight. Recording your weight makes them more accurate.',
        },
      ],
    },
  },
  procedures: {
    healthKit: {
      heading: 'Check Apple Health',
      instructions: [
        'In the Health app, tap your picture → Apps → Sanpoint, and turn on Steps.',
        'In Settings → Privacy & Security → Motion & Fitness, turn on Fitness Tracking.',
      ],
    },
    healthConnect: {
      heading: 'Check Health Connect',
      instructions: [
        'Open Health Connect. On Android 9 to 13, install it from the Play Store first. It is not available on Android 8.',
        'In App permissions → Sanpoint, allow Steps.',
        'Connect your step-counting app to Health Connect and let it write steps. Earlier steps may not appear.',
      ],
    },
    transfer: {
      heading: 'If your old phone works',
      instructions: [
        'On the old phone, open Menu → Transfer, choose a PIN and issue a code.',
        'Within {{codeLifetimeDays}} days, tap “Restore from old phone” on the new one, and enter the code and PIN.',
        'On the new phone, allow access to your steps and set your reminders again.',
      ],
    },
  },
  pointValues: {
    steps: '{{minSteps, number}} steps in a day',
    bp: 'First entry of the day',
    weight: 'First entry of the day',
    diet: '{{itemPoints}} pt for each item, up to {{maxPoints}}',
    checkup: 'Once a year (April to March) for each kind',
    event: 'Events',
    eventDetail: 'Each event shows its own points',
  },
  contact: {
    title: 'Contact us',
    message: 'Still need help? Write to {{prefecture}}. Never include your PIN.',
    compose: 'Write an email',
    subject: 'About Sanpoint (version {{version}})',
    noMailApp: 'No email app could be opened. Please write to the address shown.',
  },
};

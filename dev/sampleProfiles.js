// The people of the sample ledger. Every date is an offset in days from today,
// so the household looks the same on any date.

const DAY_SHIFT = {start: '08:00', end: '17:00', breakMinutes: 60};

function listNannyShifts(daysAgo) {
  if (daysAgo === 1) {
    return [{start: '06:00', end: '15:00', breakMinutes: 60}];
  }
  if (daysAgo === 2) {
    return [{...DAY_SHIFT, end: '22:00', note: 'Evening babysitting'}];
  }
  return daysAgo % 7 === 6 ? [] : [DAY_SHIFT];
}

function listDriverShifts(daysAgo) {
  // A night shift precedes every second day off.
  if (daysAgo % 14 === 4) {
    return [
      {start: '18:00', end: '01:30', breakMinutes: 30, note: 'Airport pickup'},
    ];
  }
  return daysAgo % 7 === 3
    ? []
    : [{start: '07:00', end: '15:30', breakMinutes: 60}];
}

function listCookShifts(daysAgo) {
  return daysAgo % 7 === 5
    ? []
    : [
        {start: '08:00', end: '12:00', breakMinutes: 0},
        {start: '16:00', end: '20:00', breakMinutes: 0},
      ];
}

// `leave` repeats every 365 days. Its latest occurrence follows the latest
// anniversary, so it counts in the current employment year.
export const PROFILES = [
  {
    role: 'nanny',
    payType: 'monthly',
    rate: 3000,
    anniversaryDaysAgo: 193,
    minimumServiceYears: 2,
    listShifts: listNannyShifts,
    deadlines: [
      {type: 'visa', label: 'Residence visa', daysLeft: 24},
      {type: 'other', label: 'Health insurance', daysLeft: 50},
      {type: 'contract', label: '', daysLeft: 537},
    ],
    leave: [
      {type: 'sick', daysAgo: 161, days: 1, note: null},
      {type: 'sick', daysAgo: 83, days: 2, note: 'Flu'},
      {type: 'annual', daysAgo: 38, days: 5, note: 'Family visit'},
    ],
    notes: [
      {daysAgo: 12, text: 'Bedtime is much calmer with her reading routine.'},
      {daysAgo: 75, text: 'Finished the first aid course for children.'},
      {daysAgo: 190, text: 'Yearly review: reliable, patient and on time.'},
    ],
  },
  {
    role: 'driver',
    payType: 'hourly',
    rate: 25,
    anniversaryDaysAgo: 315,
    minimumServiceYears: 3,
    listShifts: listDriverShifts,
    deadlines: [
      {type: 'other', label: 'Driving licence', daysLeft: -3},
      {type: 'visa', label: 'Residence visa', daysLeft: 242},
    ],
    leave: [{type: 'annual', daysAgo: 150, days: 21, note: 'Home to Kerala'}],
    notes: [{daysAgo: 30, text: 'Careful driver. Keeps the car serviced.'}],
  },
  {
    role: 'cook',
    payType: 'monthly',
    rate: 2800,
    anniversaryDaysAgo: 355,
    minimumServiceYears: 1,
    listShifts: listCookShifts,
    deadlines: [{type: 'contract', label: '', daysLeft: 5}],
    leave: [
      {type: 'annual', daysAgo: 125, days: 18, note: 'New Year at home'},
      {type: 'sick', daysAgo: 55, days: 1, note: 'Dentist'},
    ],
    notes: [{daysAgo: 20, text: 'Cooked for twelve guests. All loved it.'}],
  },
];

export const NAMES = [
  'Maria Santos',
  'Ravi Kumar',
  'Almaz Bekele',
  'Siti Rahayu',
  'Imran Khan',
  'Nirmala Perera',
  'Grace Wanjiru',
  'Bikash Thapa',
  'فاطمة حسن',
  '佐藤 花子',
];

export const LONG_ARABIC_NOTE =
  'تلتزم بالمواعيد وتعتني بالأطفال جيدًا، وقد اتفقنا على مراجعة جدول العمل في الشهر القادم. '
    .repeat(20)
    .trim();

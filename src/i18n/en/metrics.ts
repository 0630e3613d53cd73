export const metrics = {
  labels: {
    speedMps: 'Pace',
    cadenceSpm: 'Cadence',
    strideM: 'Stride',
    contactMs: 'Contact time',
    flightMs: 'Flight time',
    vertOscCm: 'Vertical oscillation',
    verticalRatioPct: 'Vertical ratio',
    pitchDeg: 'Landing pitch',
    rollDeg: 'Landing roll',
    stiffnessKnM: 'Leg stiffness',
    speedLossMps: 'Speed loss',
    posturePowerRatioPct: 'Posture power',
    powerVertW: 'Vertical power',
    powerHorizW: 'Forward power',
    powerLatW: 'Sideways power',
    impactG: 'Impact',
    impactVertG: 'Vertical impact',
    impactHorizG: 'Horizontal impact',
    impactLatG: 'Sideways impact',
  },
  units: {
    km: '/km',
    mi: '/mi',
    spm: 'spm',
    m: 'm',
    cm: 'cm',
    ms: 'ms',
    percent: '%',
    degree: 'deg',
    kNPerM: 'kN/m',
    mps: 'm/s',
    watt: 'W',
    g: 'g',
  },
  explanations: {
    speedMps:
      'How long you take to cover a set distance. The pod measures it from your foot’s movement, so it works without GPS. Most other numbers change with pace, so compare them at the same pace.',
    cadenceSpm:
      'How many steps you take in a minute, counting both feet. It rises as you speed up, and taller runners tend to take fewer steps.',
    strideM:
      'How far one step carries you, from one foot landing to the other. Stride and cadence together make your speed.',
    contactMs:
      'How long your foot stays on the ground in each step. It gets shorter as you speed up, and often gets longer as you tire.',
    flightMs:
      'How long both feet are off the ground in each step. It grows as you speed up. Walking has none.',
    vertOscCm:
      'How far your body bounces up and down in each step. Some bounce is needed to get airborne, and quicker steps usually mean less of it.',
    verticalRatioPct:
      'Your bounce compared with your stride. The lower it is, the more of each step goes forward instead of up.',
    pitchDeg:
      'How your foot is tilted as it lands. Above zero your toes point up and the heel lands first; below zero the forefoot does. No one way of landing suits everyone.',
    rollDeg:
      'How your foot leans sideways as it lands. Above zero the outer edge touches first, and the foot then rolls inward.',
    stiffnessKnM:
      'Your leg works like a spring: it gives as you land and rebounds as you push off. A higher number means it gives less. Your weight, shoes and the surface all affect it.',
    speedLossMps:
      'How much you slow down each time your foot lands, before the push-off wins it back. The lower it is, the less you brake.',
    posturePowerRatioPct:
      'The share of your power that moves you up and down or sideways. The rest moves you forward.',
    powerVertW: 'The power that lifts your body in each step.',
    powerHorizW: 'The power that moves you forward. It rises with your speed.',
    powerLatW: 'The power that moves your body from side to side.',
    impactG:
      'The jolt at your shoe as it lands, in all directions together. 1 g is the pull of gravity. Speed, shoes and the surface all affect it.',
    impactVertG: 'The up-and-down part of the jolt as your shoe lands. 1 g is the pull of gravity.',
    impactHorizG:
      'The front-to-back part of the jolt as your shoe lands. 1 g is the pull of gravity.',
    impactLatG: 'The side-to-side part of the jolt as your shoe lands. 1 g is the pull of gravity.',
  },
  drawings: {
    contact: 'Contact',
    flight: 'Flight',
    minute: 'Steps in one minute',
    step: 'One step',
    bounce: 'Bounce',
    speed: 'Speed',
    time: 'Time per distance',
    outerEdge: 'Outer edge',
    up: 'Up',
    forward: 'Forward',
    braking: 'Braking',
    sideways: 'Sideways',
  },
  zones: {
    lowest: 'Much lower than most',
    low: 'Lower than most',
    typical: 'Typical',
    high: 'Higher than most',
    highest: 'Much higher than most',
    lowest_duration: 'Much shorter than most',
    low_duration: 'Shorter than most',
    high_duration: 'Longer than most',
    highest_duration: 'Much longer than most',
    forefoot: 'Forefoot landing',
    midfoot: 'Midfoot landing',
    rearfoot: 'Heel landing',
  },
  reference: {
    garmin: {
      title: 'Among runners',
      notRunning:
        'This run’s average includes walking or uneven running, so it isn’t compared with other runners.',
      source:
        'Source: Garmin running dynamics, 5th, 30th, 70th and 95th percentiles. Measured at the chest, so approximate for a shoe pod.',
    },
    footStrike: {
      title: 'Foot strike',
      source: 'Source: approximate limits after Altman and Davis, Gait & Posture, 2012.',
    },
  },
  runningForm: {title: 'Running form', hint: 'Explains this number'},
  sheet: {
    thisRun: 'This run',
    average: 'Average',
    runAverage: 'Average in this run',
    usualTitle: 'At {{paceBand}}',
    usual: 'Your usual',
    difference: 'Difference',
    usualBasis: 'Based on {{runCount}} earlier runs at this pace.',
    usualPending:
      'Once you have {{runCount}} earlier runs at a similar pace, this run is compared with them here.',
    usualUnsteady: 'This run has no full minute of steady running to compare.',
    usualError: 'Your earlier runs couldn’t be read.',
  },
  fatigue: {
    title: 'Form under fatigue',
    held: 'Your form held. At the same pace, your {{metrics}} stayed steady from early to late in the run.',
    changed: 'Late in the run, at the same pace, {{changes}}.',
    tooLittleRunning:
      'This run has too little steady running to compare. It takes about 10 minutes of it after the warm-up.',
    pacesDiffer:
      'Too little of your early and late running was at the same pace to compare. Form changes with pace, so it takes a few minutes of each.',
    list: '{{head}} and {{last}}',
    names: {
      contactMs: 'contact time',
      cadenceSpm: 'cadence',
      stiffnessKnM: 'leg stiffness',
      contactLeftPct: 'balance',
    },
    changes: {
      contactMs: {
        up: 'your contact time was {{amount}}% longer',
        down: 'your contact time was {{amount}}% shorter',
      },
      cadenceSpm: {
        up: 'your cadence was {{amount}}% higher',
        down: 'your cadence was {{amount}}% lower',
      },
      stiffnessKnM: {
        up: 'your legs were {{amount}}% stiffer',
        down: 'your legs were {{amount}}% less stiff',
      },
      contactLeftPct: {
        up: 'your contact balance moved {{amount}} points to the left',
        down: 'your contact balance moved {{amount}} points to the right',
      },
    },
    leftShare: 'Contact, left',
    early: 'Early',
    late: 'Late',
    row: '{{label}}, early {{early}}, late {{late}}',
    basis: '{{minutes}} min of each, at about {{pace}}. Walking isn’t counted.',
  },
  efforts: {
    title: 'Best efforts',
    names: {
      oneKilometer: '1 km',
      oneMile: '1 mile',
      fiveKilometers: '5 km',
      tenKilometers: '10 km',
      halfMarathon: 'Half marathon',
      marathon: 'Marathon',
    },
    current: 'Record',
    former: 'Past record',
    detail: '{{pace}} · best {{record}}',
  },
} as const;

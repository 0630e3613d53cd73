export const profile = {
  preferences: 'Preferences',
  units: {label: 'Units', km: 'Kilometers', mi: 'Miles'},
  notSet: 'Not set',
  measures: {
    weeklyGoalM: {title: 'Weekly goal', hint: 'The ring on Home fills toward this, from Monday.'},
    heightCm: {title: 'Height', hint: 'Your pod uses it to work out power and leg stiffness.'},
    weightKg: {title: 'Weight', hint: 'Your pod uses it to work out power and leg stiffness.'},
  },
  fieldLabels: {
    km: 'Kilometers per week',
    mi: 'Miles per week',
    cm: 'Height in centimeters',
    in: 'Height in inches (5 ft 10 in is 70)',
    kg: 'Weight in kilograms',
    lb: 'Weight in pounds',
  },
  runSettings: {title: 'Run settings', subtitle: 'Voice cues, alerts and auto-pause'},
  feedback: {title: 'Feedback', subtitle: 'Report a problem or suggest an idea'},
  version: 'Instep {{appVersion}} ({{buildNumber}})',
} as const;

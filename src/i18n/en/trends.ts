export const trends = {
  tooFew: {
    title: 'Trends start at {{runCount}} runs',
    message_one:
      'One more run, and you’ll see your weekly distance and how your form and balance change over time.',
    message_other:
      '{{count}} more runs, and you’ll see your weekly distance and how your form and balance change over time.',
    action: 'Start a run',
  },
  period: {
    label: 'Period',
    week: 'Weekly',
    month: 'Monthly',
    earlier: 'Earlier period',
    later: 'Later period',
    range: '{{first}} – {{last}}',
    shortMonthFormat: 'MMM',
    monthFormat: 'MMM YYYY',
  },
  noRuns: {title: 'No runs in this period', action: 'Show earlier runs'},
  distance: {
    title: 'Distance',
    runCount_one: '{{count}} run',
    runCount_other: '{{count}} runs',
    total: 'Total',
    average: {week: 'Per week', month: 'Per month'},
    runs: 'Runs',
  },
  gait: {
    title: 'Form at the same pace',
    metric: 'Gait metric',
    faster: 'Faster pace',
    slower: 'Slower pace',
    noRunning: 'No running at this pace',
    change: '{{change}} since {{date}}',
    noChange: 'No change since {{date}}',
    hint: 'Steady running at this pace only, so a faster or slower run doesn’t look like a change of form.',
    empty:
      'There’s no steady running in this period. A minute at an even pace is enough to show here.',
  },
  balance: {
    title: 'Balance',
    metric: 'Balance metric',
    noRuns: 'No runs with two pods',
    shareUnit: '% left / right',
    hint: 'The left foot’s share. Inside the shaded band, your feet are within 3% of each other.',
    persistentTitle: 'A lasting imbalance',
    persistent: {
      left: '{{metric}} was higher on the left in {{imbalancedRunCount}} of the last {{runCount}} runs.',
      right:
        '{{metric}} was higher on the right in {{imbalancedRunCount}} of the last {{runCount}} runs.',
    },
    others_one: 'Another measure stays uneven too.',
    others_other: 'Another {{count}} measures stay uneven too.',
    swapHint: 'To rule out the pods, swap them between your shoes and pair them again.',
    empty: 'Run with a pod on each shoe to follow your left and right balance here.',
  },
  records: {accessory: 'All time', subtitle: '{{pace}} · {{date}}'},
  notDownloaded_one: '{{count}} run is still in the cloud, so its form isn’t counted yet.',
  notDownloaded_other: '{{count}} runs are still in the cloud, so their form isn’t counted yet.',
  error: {title: 'Your form trends couldn’t be read', message: 'Your runs are unchanged.'},
} as const;

export const history = {
  viewLabel: 'History view',
  views: {runs: 'Runs', trends: 'Trends'},
  monthTotals_one: '{{count}} run · {{distance}}',
  monthTotals_other: '{{count}} runs · {{distance}}',
  empty: {
    title: 'No runs yet',
    message: 'Your runs will appear here, with pace, form and balance for each one.',
    action: 'Start a run',
  },
  offline: 'You’re offline. Sync continues when you’re back online.',
} as const;

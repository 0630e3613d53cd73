export const dataExport = {
  title: 'Export run',
  formats: {
    fit: {title: 'FIT', subtitle: 'For Garmin, Strava and more'},
    gpx: {title: 'GPX', subtitle: 'The route, for map apps'},
    csv: {title: 'CSV', subtitle: 'Every sample, for spreadsheets'},
  },
  noRoute: 'This run has no route',
  preparing: 'Preparing your file…',
  failed: {
    title: 'The export didn’t finish',
    message: 'Your phone may be out of space. Free some up, then choose a format to try again.',
  },
  notDownloaded: {
    title: 'This run isn’t on your phone yet',
    message: 'Check your connection, then choose a format to try again.',
  },
  tooLarge: {
    title: 'The archive would be over 4 GB',
    message: 'FIT files are much smaller than CSV files. You can also export runs one by one.',
  },
  archive: {
    title: 'Export all runs',
    noRuns: 'No runs to export yet',
    subtitle_one: '{{count}} run as a ZIP archive',
    subtitle_other: '{{count}} runs in one ZIP archive',
    explanation:
      'You get one ZIP archive, with a file for each run and a list of your titles and notes.',
    preparing_one: 'Packing {{count}} run…',
    preparing_other: 'Packing {{count}} runs…',
    keepOpen: 'Keep Instep open until the archive is ready.',
    missingTitle_one: '{{count}} run couldn’t be downloaded',
    missingTitle_other: '{{count}} runs couldn’t be downloaded',
    missingMessage:
      'The archive lists every run, but has files only for those on this phone. Check your connection and try again to get them all.',
    shareAnyway: 'Export anyway',
  },
} as const;

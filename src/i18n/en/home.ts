export const home = {
  week: {
    label: 'This week',
    goal: 'of {{goal}} {{unit}}',
    runs_one: 'run this week',
    runs_other: 'runs this week',
    time: 'time',
  },
  syncStatus: 'Sync: {{state}}',
  pods: {
    connected: 'Connected',
    connecting: 'Searching',
    disconnected: 'Offline',
    battery: '{{batteryPct}}%',
    batteryLabel: 'battery {{batteryPct}}%',
    pairTitle: 'Pair your pod',
    pairSubtitle: 'Clip it to your laces to begin',
  },
  mode: 'Run mode',
  readiness: {
    bluetoothOff: 'Bluetooth is off',
    bluetoothDenied: 'Bluetooth isn’t allowed',
    bluetoothUnsupported: 'This phone has no Bluetooth LE',
    waitingForPods: 'Waiting for pods',
    waitingForPod: 'Waiting for your pod',
    waitingForLeftPod: 'Waiting for the left pod',
    waitingForRightPod: 'Waiting for the right pod',
    waitingForGps: 'Waiting for GPS',
    lowBattery: 'Pod battery is low',
    ready: 'Ready to run',
    readyWithGps: 'Ready to run, GPS found',
    locationRefused: 'No location, so no route',
  },
  findGps: 'Find GPS',
  allow: 'Allow',
  settings: 'Settings',
  start: {
    button: 'Start run',
    wait: 'Keep waiting',
    openDevice: 'Check my pods',
    allowBluetooth: 'Allow Bluetooth',
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Instep needs Bluetooth to hear from your pod. Turn it on to start your run.',
    },
    bluetoothDenied: {
      title: 'Instep needs Bluetooth',
      message: 'Allow Bluetooth so that Instep can hear from your pod.',
    },
    bluetoothUnsupported: {
      title: 'This phone can’t reach a pod',
      message: 'Recording needs Bluetooth Low Energy, which this phone doesn’t have.',
    },
    noPodConnected: {
      title: 'Waiting for your pod',
      message: 'Take a few steps to wake it, and keep your phone close.',
    },
    onePodMissing: {
      title: {left: 'The left pod isn’t connected', right: 'The right pod isn’t connected'},
      message:
        'One pod measures pace and distance. The other joins in when it connects, and adds your balance from then on.',
      start: 'Start with one pod',
    },
    locationRefused: {
      title: 'Run without a route?',
      message:
        'Location is off for Instep, so there will be no map. Pace and distance come from your pod either way.',
      start: 'Start with pod only',
    },
  },
  lastRun: {
    title: 'Last run',
    emptyTitle: 'Your first run goes here',
    emptyMessage: 'Pace, distance and running form, measured at your foot.',
  },
  workouts: {title: 'Workouts', subtitle: 'Intervals with voice guidance'},
} as const;

export const device = {
  scanForPods: 'Scan for pods',
  intro: {
    title: 'Pair your pod',
    message: 'Clip it firmly onto your laces, then tap your foot to wake it.',
  },
  bluetooth: {
    requestable: {
      title: 'Allow Bluetooth',
      message: 'Instep uses Bluetooth to find your pod and receive your steps while you run.',
      action: 'Continue',
    },
    denied: {
      title: 'Bluetooth access is off',
      message:
        'Instep can’t reach your pod without it. Allow Bluetooth (Nearby devices on Android) in Settings.',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on to find and connect your pods. Instep carries on by itself.',
    },
    unsupported: {
      title: 'This phone can’t connect to pods',
      message: 'Pods need Bluetooth Low Energy. You can still view your runs here.',
    },
    settingsFailed: 'Settings didn’t open. Open it from your home screen.',
  },
  inUse: {
    run: 'Finish your run before you change your pods.',
    calibration: 'Finish the calibration before you change your pods.',
    openCalibration: 'Back to calibration',
  },
  pod: {
    connection: {connected: 'Connected', connecting: 'Searching…', disconnected: 'Not connected'},
    moving: 'Moving',
    battery: 'Battery',
    firmware: 'Firmware',
    factor: 'Factor',
    factorWithDate: 'Factor · {{date}}',
    searchingHint: 'Tap the pod to wake it and keep it near your phone.',
    lowBattery: 'The battery is low. Charge this pod before a long run.',
    rscNotice:
      'This pod gives distance, pace, cadence and stride. It supplies no advanced metrics, such as contact time.',
    unreadable_one: '{{count}} reading couldn’t be understood. Check for an update to Instep.',
    unreadable_other: '{{count}} readings couldn’t be understood. Check for an update to Instep.',
  },
  unpair: {
    action: 'Unpair',
    actionFor: 'Unpair {{name}}',
    title: 'Unpair {{name}}?',
    message: 'Your runs stay in History, and you can pair this pod again at any time.',
    done: '{{name}} unpaired',
  },
  swap: {
    title: 'Check left and right',
    message: 'Shake your left shoe. If the right pod shows “Moving”, swap them.',
    action: 'Swap left and right',
    done: 'Left and right swapped',
  },
  nearby: {
    title: 'Pods nearby',
    scanning: 'Scanning…',
    scanAgain: 'Scan again',
    secondPodHint: 'Add a second pod to see left/right balance.',
    firstPodHint: 'Hold the pod next to your phone: it has the strongest signal.',
    unnamed: 'Foot pod',
    signal: {strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal'},
    signalWithLevel: '{{signal}} · {{rssiDbm}} dBm',
    signalUnknown: 'Signal unknown',
    noneFound: {
      title: 'No pods found',
      message: 'Tap the pod to wake it, and make sure that no watch or other app is using it.',
    },
    noOtherFound: 'No other pod found',
    failed: {title: 'The scan didn’t work', message: 'Wait a few seconds, then scan again.'},
    locationOff: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while Location is on. Turn it on in Quick Settings.',
    },
  },
  pair: {
    action: 'Pair',
    actionFor: 'Pair {{name}}',
    inProgress: 'Pairing…',
    sideTitle: 'Which shoe is it on?',
    sideMessage: 'Choose the shoe that {{name}} is clipped to.',
    sides: {left: 'Left shoe', right: 'Right shoe', single: 'I have one pod'},
    singleHint: 'Wear it on either shoe',
    otherBecomes: {left: '{{name}} becomes the left pod', right: '{{name}} becomes the right pod'},
    done: '{{name}} paired',
    failedTitle: 'Couldn’t pair {{name}}',
    failures: {
      unreachable: 'Tap the pod to wake it, hold it near your phone and try again.',
      unsupported: 'It doesn’t send running data that this phone can receive.',
    },
  },
  calibrate: {
    title: 'Calibrate for best accuracy',
    message:
      'Run a distance you know, such as a track lap. A longer distance gives a better result.',
    action: 'Calibrate',
    calibratedTitle: 'Calibrated',
    calibratedMessage: 'Calibrate again if a distance you know looks off.',
    again: 'Calibrate again',
    reset: 'Reset to 1.0',
    resetTitle: 'Reset the calibration?',
    resetMessage: 'New runs use the factor 1.0000. Your past runs don’t change.',
    resetConfirm: 'Reset',
    resetDone: 'Calibration reset',
  },
} as const;

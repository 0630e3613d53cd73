export const recording = {
  titles: {
    morning: 'Morning run',
    afternoon: 'Afternoon run',
    evening: 'Evening run',
    night: 'Night run',
  },
  notification: {
    recording: 'Recording your run',
    paused: 'Run paused',
    saving: 'Saving your run',
    reconnecting: 'Reconnecting to your pod',
    figures: '{{distance}} · {{duration}}',
    calibrating: 'Calibrating',
    calibratingBody: 'Open Instep to stop at the finish line.',
    pause: 'Pause',
    resume: 'Resume',
    lap: 'Lap',
  },
  channels: {ongoing: 'Run in progress', notices: 'Notices'},
  durationLimit: {title: 'Run saved', body: 'Your run reached the 48-hour limit and was saved.'},
  writeFailure: {
    title: 'Your run is not being saved',
    body: 'Recording continues. Free up some storage on this phone to keep it safe.',
  },
};

export const liveRun = {};

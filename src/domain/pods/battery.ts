const LOW_BATTERY_PCT = 20;

export function isBatteryLow(batteryPct: number | null) {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

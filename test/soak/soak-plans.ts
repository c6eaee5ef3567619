/** For each adapter, one target per distinct way of sending an alert. */
const TARGETS_BY_ADAPTER = [
  [
    { name: 'huami-2021', modelId: 'mi-band-6' },
    { name: 'huami-5', modelId: 'mi-band-5' },
    { name: 'huami-3', modelId: 'mi-band-3' },
    { name: 'huami-2', modelId: 'mi-band-2' },
  ],
  [{ name: 'zepp-os', modelId: 'smart-band-7' }],
  [
    { name: 'xiaomi-ble1', modelId: 'smart-band-8' },
    { name: 'xiaomi-spp2', modelId: 'smart-band-10' },
    { name: 'xiaomi-ble2', modelId: 'smart-band-11-active' },
    { name: 'xiaomi-spp1', modelId: 'smart-band-9', firmwareVersion: '1.3.2' },
  ],
  [{ name: 'relay', modelId: 'smart-band-9', mode: 'relay' }],
];

export const ALL_TARGETS = TARGETS_BY_ADAPTER.flat();

/** A run fails if it has fewer notifications, link drops or kills than its plan. */
export const FULL_PLAN = {
  dayCount: 30,
  notificationCount: 100_000,
  burstCount: 10,
  callCount: 1_000,
  reminderCount: 600,
  linkDropCount: 1_000,
  killCount: 200,
  /** For each of the other kinds of fault. */
  otherFaultCount: 100,
  maxHeapGrowthKilobytes: 1_024,
  selectTargets: (seed) => TARGETS_BY_ADAPTER.map((targets) => targets[seed % targets.length]),
};

export const SHORT_PLAN = {
  dayCount: 1,
  notificationCount: 1_800,
  burstCount: 1,
  callCount: 40,
  reminderCount: 20,
  linkDropCount: 25,
  killCount: 10,
  otherFaultCount: 4,
  // History is still filling its cache.
  maxHeapGrowthKilobytes: 4_096,
  selectTargets: () => ALL_TARGETS,
};

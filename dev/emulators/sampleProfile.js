const createDailyTimer = (fields) => ({
  time: null,
  offsetMin: null,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  date: null,
  enabled: true,
  ...fields,
});

const SAMPLE_PROFILE = {
  name: 'Residential street',
  config: {
    version: 1,
    output: 'DALI',
    daliAddress: null,
    dt8: true,
    start: {level: 100, cctK: 3000},
    timers: [
      {id: 'dusk', mode: 'sunset', offsetMin: 10, level: 80, cctK: 3000},
      {id: 'night', mode: 'weekday', time: '22:30', level: 30, cctK: 2200},
      {id: 'morning', mode: 'weekday', time: '05:00', level: 70, cctK: 3000},
      {id: 'dawn', mode: 'sunrise', offsetMin: -10, level: 0, cctK: 3000},
    ].map(createDailyTimer),
    sensor: {
      enabled: true,
      level: 100,
      holdS: 60,
      fadeInS: 1,
      fadeOutS: 10,
      cctK: 3000,
    },
    temp: {ntcEnabled: false, maxC: 85},
    insectDim: {enabled: false, limitC: 10, mode: 'startOnly'},
    daylightGate: {sensor: true, timers: true, pst: false, idle: true},
    pst: {
      stages: 0,
      delayMin: 120,
      fadeS: 5,
      level1: 50,
      level2: 30,
      cct1K: 2700,
      cct2K: 2200,
    },
  },
};

module.exports = {SAMPLE_PROFILE};

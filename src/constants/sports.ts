import type { Sport } from '../scoring';

interface SportEntry {
  readonly courtColor: string;
  /** The choices for `bestOf`, default first. */
  readonly formats: readonly [number, ...number[]];
}

export const SPORT_CATALOG: Readonly<Record<Sport, SportEntry>> = {
  tennis: { courtColor: '#15803D', formats: [3, 5] },
  padel: { courtColor: '#0369A1', formats: [3, 5] },
  beachTennis: { courtColor: '#D97706', formats: [3, 1] },
  badminton: { courtColor: '#0D9488', formats: [3, 1] },
  squash: { courtColor: '#C2410C', formats: [5, 3, 1] },
  tableTennis: { courtColor: '#4338CA', formats: [5, 3, 1] },
  pickleball: { courtColor: '#7C3AED', formats: [1, 3] },
  racquetball: { courtColor: '#BE185D', formats: [3, 1] },
};

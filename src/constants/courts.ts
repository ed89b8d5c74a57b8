import type { Sport } from '../scoring';

/** `x` runs along the length of the court and `y` across its width, both in meters. */
export type CourtLine = readonly [x1: number, y1: number, x2: number, y2: number];

export interface Court {
  readonly length: number;
  readonly width: number;
  readonly hasNet: boolean;
  /** The markings inside the boundary. */
  readonly lines: readonly CourtLine[];
}

export const COURTS: Readonly<Record<Sport, Court>> = {
  tennis: {
    length: 23.77,
    width: 10.97,
    hasNet: true,
    lines: [
      [0, 1.37, 23.77, 1.37],
      [0, 9.6, 23.77, 9.6],
      [5.49, 1.37, 5.49, 9.6],
      [18.28, 1.37, 18.28, 9.6],
      [5.49, 5.485, 18.28, 5.485],
    ],
  },
  padel: {
    length: 20,
    width: 10,
    hasNet: true,
    lines: [
      [3.05, 0, 3.05, 10],
      [16.95, 0, 16.95, 10],
      [2.85, 5, 17.15, 5],
    ],
  },
  beachTennis: { length: 16, width: 8, hasNet: true, lines: [] },
  badminton: {
    length: 13.4,
    width: 6.1,
    hasNet: true,
    lines: [
      [0, 0.46, 13.4, 0.46],
      [0, 5.64, 13.4, 5.64],
      [0.76, 0, 0.76, 6.1],
      [12.64, 0, 12.64, 6.1],
      [4.72, 0, 4.72, 6.1],
      [8.68, 0, 8.68, 6.1],
      [0, 3.05, 4.72, 3.05],
      [8.68, 3.05, 13.4, 3.05],
    ],
  },
  squash: {
    length: 9.75,
    width: 6.4,
    hasNet: false,
    lines: [
      [4.26, 0, 4.26, 6.4],
      [0, 3.2, 4.26, 3.2],
      [2.66, 0, 2.66, 1.6],
      [2.66, 1.6, 4.26, 1.6],
      [2.66, 4.8, 2.66, 6.4],
      [2.66, 4.8, 4.26, 4.8],
    ],
  },
  tableTennis: { length: 2.74, width: 1.525, hasNet: true, lines: [[0, 0.7625, 2.74, 0.7625]] },
  pickleball: {
    length: 13.41,
    width: 6.1,
    hasNet: true,
    lines: [
      [4.57, 0, 4.57, 6.1],
      [8.84, 0, 8.84, 6.1],
      [0, 3.05, 4.57, 3.05],
      [8.84, 3.05, 13.41, 3.05],
    ],
  },
  racquetball: {
    length: 12.19,
    width: 6.1,
    hasNet: false,
    lines: [
      [6.1, 0, 6.1, 6.1],
      [7.62, 0, 7.62, 6.1],
      [6.1, 0.46, 7.62, 0.46],
      [6.1, 5.64, 7.62, 5.64],
      // The receiving line is dashed.
      [4.57, 0, 4.57, 0.7],
      [4.57, 1.35, 4.57, 2.05],
      [4.57, 2.7, 4.57, 3.4],
      [4.57, 4.05, 4.57, 4.75],
      [4.57, 5.4, 4.57, 6.1],
    ],
  },
};

import {
  type ThemeColors,
  darkColors,
  fixedColors,
  lightColors,
  scoreboardColors,
  watchColors,
} from '../../src/constants/theme';

/** WCAG 2.2, success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type Colors = Record<string, string>;

function getLuminance(hexColor: string): number {
  const getLinearChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Pairs each of `foregrounds` with each of `backgrounds`. */
function listPairs(foregrounds: Colors, backgrounds: Colors) {
  return Object.entries(foregrounds).flatMap(([foregroundName, foreground]) =>
    Object.entries(backgrounds).map(([backgroundName, background]) => ({
      name: `${foregroundName} on ${backgroundName}`,
      contrast: getContrast(foreground, background),
    })),
  );
}

function listTextPairs(colors: ThemeColors) {
  const { text, textSecondary, primary, onPrimary, danger, sides } = colors;
  const { background, surface, surfaceMuted, primaryMuted } = colors;
  return [
    ...listPairs({ text, textSecondary, danger }, { background, surface, surfaceMuted }),
    ...listPairs({ primary, ...sides }, { background, surface }),
    ...listPairs({ text, primary }, { primaryMuted }),
    ...listPairs({ onPrimary }, { primary }),
  ];
}

describe('getContrast', () => {
  it('gives 21 for black on white', () => {
    expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  });
});

describe.each(Object.entries({ lightColors, darkColors, scoreboardColors, watchColors }))(
  '%s',
  (_themeName, colors) => {
    const { heartRate, calories, controlOff, surface } = colors;

    it.each(listTextPairs(colors))('$name is readable as text', ({ contrast }) => {
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(listPairs({ heartRate, calories, controlOff }, { surface }))(
      '$name is visible as a graphic',
      ({ contrast }) => {
        expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
      },
    );
  },
);

describe('fixedColors', () => {
  const { sideFills, neutralFill, dangerFill, onFill } = fixedColors;
  const { serveDot, frame, warning, onWarning } = fixedColors;

  it.each([
    ...listPairs({ onFill }, { ...sideFills, neutralFill, dangerFill }),
    ...listPairs({ serveDot, warning }, { frame }),
    ...listPairs({ onWarning }, { warning }),
  ])('$name is readable as text', ({ contrast }) => {
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(listPairs({ serveDot }, { ...sideFills }))('$name is visible as a graphic', (pair) => {
    expect(pair.contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

import { screen, within } from '@testing-library/react-native';
import type { Side } from '../../src/scoring';

export type ScreenElement = ReturnType<typeof screen.getByRole>;
export type Name = string | RegExp;

const HALF_LABELS = { me: 'Rally won by me', opp: 'Rally won by opponent' };
const HISTORY_ROW_LABEL = /\. (Won|Lost|Abandoned) |^Unreadable match, /;

export function getButton(name: Name): ScreenElement {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): ScreenElement | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name): ScreenElement {
  return screen.getByRole('heading', { name });
}

export function getSwitch(name: Name): ScreenElement {
  return screen.getByRole('switch', { name });
}

export function getHalf(side: Side): ScreenElement {
  return getButton(HALF_LABELS[side]);
}

/** Returns the large digits, mine first, for example "40-15". */
export function getPoints(): string {
  return screen
    .getAllByTestId('points')
    .map((digits) => digits.children.join(''))
    .join('-');
}

function getTextContent(node: ScreenElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the count that each half shows after `label`, mine first, for example "1-0". */
export function getTally(label: 'Games' | 'Sets'): string {
  const readCount = (side: Side) =>
    getTextContent(getHalf(side)).match(new RegExp(`${label} ?(\\d)`))?.[1];
  return `${readCount('me')}-${readCount('opp')}`;
}

export function getHintLine(): ReturnType<typeof within> {
  return within(screen.getByTestId('hint-line'));
}

/** `position` is as seen on the screen. */
export function getServeDot(): { side: Side; position: string; letter: string } {
  const dot = screen.getByTestId(/^serve-dot-/);
  return {
    side: within(getHalf('me')).queryByTestId(/^serve-dot-/) ? 'me' : 'opp',
    position: dot.props.testID.replace('serve-dot-', ''),
    letter: getTextContent(dot),
  };
}

export function queryHistoryRows(): ScreenElement[] {
  return screen.queryAllByLabelText(HISTORY_ROW_LABEL);
}

/** The phone draws a labelled score table, and the watch a line of text. */
export function getSummaryScore(score: string): ScreenElement {
  return screen.queryByRole('img', { name: score }) ?? screen.getByText(score);
}

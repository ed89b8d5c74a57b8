import type { GameRules } from './rules';
import { getOpponent, getOtherServeSide, getTotal } from './sides';
import type { BySide, ServeSide, Side } from './types';

/** The next serve in a sport without sets. */
export interface Serve {
  readonly server: Side;
  readonly serverNumber: 1 | 2;
  /** Starts on the right with each turn and alternates; `GameRules.serveSide` may ignore it. */
  readonly alternatingSide: ServeSide;
  readonly isFirstOfTurn: boolean;
}

function startTurn(server: Side): Serve {
  return { server, serverNumber: 1, alternatingSide: 'right', isFirstOfTurn: true };
}

function continueTurn(serve: Serve): Serve {
  return {
    server: serve.server,
    serverNumber: serve.serverNumber,
    alternatingSide: getOtherServeSide(serve.alternatingSide),
    isFirstOfTurn: false,
  };
}

/** A team of two servers opens a game with its second server: the call is 0-0-2. */
export function createOpeningServe(server: Side): Serve {
  return { ...startTurn(server), serverNumber: 2 };
}

/** `points` is the score after the rally that `rallyWinner` won. */
export function rotateServe(
  serve: Serve,
  rallyWinner: Side,
  points: BySide<number>,
  rules: GameRules,
): Serve {
  switch (rules.serveRotation) {
    case 'rallyWinner':
      return rallyWinner === serve.server ? continueTurn(serve) : startTurn(rallyWinner);
    case 'everyTwoPoints': {
      const isExtendedGame = Math.min(points.me, points.opp) >= rules.game.target - 1;
      const isTurnOver = isExtendedGame || getTotal(points) % 2 === 0;
      return isTurnOver ? startTurn(getOpponent(serve.server)) : continueTurn(serve);
    }
    case 'twoServers':
      if (rallyWinner === serve.server) return continueTurn(serve);
      if (serve.serverNumber === 1) return { ...continueTurn(serve), serverNumber: 2 };
      return startTurn(rallyWinner);
  }
}

export function getServeSide(
  serve: Serve,
  points: BySide<number>,
  rules: GameRules,
): ServeSide | null {
  switch (rules.serveSide) {
    case 'serverScoreParity':
      return points[serve.server] % 2 === 0 ? 'right' : 'left';
    case 'alternating':
    case 'alternatingWithChoice':
      return serve.alternatingSide;
    case 'none':
      return null;
  }
}

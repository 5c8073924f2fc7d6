import { BOSSES } from './bosses/bosses';
import { BEHAVIOURS } from './enemies';
import { invokeAbility, moveHero, openDoors } from './hero';
import { type Action, type Enemy, type Game, hurtHero, setMood } from './state';
import { dangerAt, hasFinished, isUnderWater } from './terrain';
import { wieldTool } from './tools';

/** Long enough for the hero to walk out of a dead end past whoever caught them. */
const CONTACT_DAZE_TURNS = 5;

/** Returns false when the action is not possible. */
function act(game: Game, action: Action): boolean {
  switch (action) {
    case 'wait':
      return true;
    case 'use':
      return wieldTool(game);
    case 'shield':
    case 'stillness':
    case 'manna':
      return invokeAbility(game, action);
    default:
      return moveHero(game, action);
  }
}

function moveEnemy(game: Game, enemy: Enemy) {
  if (enemy.timer > 0) enemy.timer--;
  if (enemy.mood === 'dazed') {
    if (enemy.timer === 0) setMood(enemy, 'calm');
  } else if (enemy.kind === 'boss') {
    BOSSES[game.level.story].attack(game, enemy, game.turn - game.fight.since);
  } else {
    BEHAVIOURS[enemy.kind](game, enemy);
  }
}

/** Judged after both sides have moved, as the player sees it: sharing a cell, or crossing. */
function resolveContact(game: Game, before: Game) {
  for (const enemy of game.enemies) {
    const was = before.enemies.find(({ id }) => id === enemy.id);
    const crossed = enemy.cell === before.hero && was?.cell === game.hero;
    if (enemy.mood === 'dazed' || (enemy.cell !== game.hero && !crossed)) continue;
    hurtHero(game);
    setMood(enemy, 'dazed', CONTACT_DAZE_TURNS);
  }
}

function sweepAway(game: Game) {
  game.enemies = game.enemies.filter(({ kind, cell }) => {
    const isSwept = kind !== 'boss' && isUnderWater(game, cell);
    if (isSwept) game.events.push({ kind: 'splash', cell });
    return !isSwept;
  });
}

function landStrikes(game: Game) {
  const strikes = game.strikes.map((strike) => ({ ...strike, turns: strike.turns - 1 }));
  game.strikes = strikes.filter(({ turns }) => turns > 0);
  for (const { kind, cells } of strikes.filter(({ turns }) => turns === 0)) {
    game.events.push(...cells.map((cell) => ({ kind, cell })));
    if (cells.includes(game.hero)) hurtHero(game);
  }
}

function moveWorld(game: Game, before: Game) {
  landStrikes(game);
  if (game.stillTurns === 0) {
    for (const enemy of game.enemies) moveEnemy(game, enemy);
    resolveContact(game, before);
  }
  sweepAway(game);
  if (dangerAt(game, game.hero) === 'harmful') hurtHero(game);
  for (const counter of ['graceTurns', 'shieldTurns', 'stillTurns', 'surgeTurns'] as const) {
    if (game[counter] > 0) game[counter]--;
  }
}

/**
 * One turn: the hero acts, then the world does. An action that is not possible, such as walking
 * into a wall, takes no turn and returns the same object.
 */
export function playTurn(before: Game, action: Action): Game {
  if (before.status !== 'playing') return before;
  const game: Game = {
    ...before,
    enemies: before.enemies.map((enemy) => ({ ...enemy })),
    fight: { ...before.fight },
    events: [],
  };
  if (!act(game, action)) return before;

  game.turn++;
  openDoors(game);
  const boss = game.enemies.find(({ kind }) => kind === 'boss');
  if (boss && !hasFinished(game)) BOSSES[game.level.story].judge?.(game, boss);
  if (hasFinished(game)) game.status = 'won';
  else moveWorld(game, before);
  return game;
}

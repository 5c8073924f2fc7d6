import type { Progress } from '@salterio/core/games/progress';
import { type Level, parseLevels } from '@salterio/core/sanctuary/level';

import ark from '@content/sanctuary/ark.json';
import daniel from '@content/sanctuary/daniel.json';
import david from '@content/sanctuary/david.json';
import exodus from '@content/sanctuary/exodus.json';
import jericho from '@content/sanctuary/jericho.json';

export const LEVELS = parseLevels((story) => ({ ark, exodus, jericho, david, daniel })[story]);

/** The first level not yet won; nothing once all are. */
export const frontierOf = (progress: Progress): Level | undefined => LEVELS[progress.scores.length];

export const isOpen = (level: Level, progress: Progress) =>
  level.number <= progress.scores.length + 1;

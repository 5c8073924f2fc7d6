import type { Story } from '../level';
import type { Boss } from './boss';
import { fortress } from './fortress';
import { goliath } from './goliath';
import { lion } from './lion';
import { pharaoh } from './pharaoh';
import { storm } from './storm';

export const BOSSES: Record<Story, Boss> = {
  ark: storm,
  exodus: pharaoh,
  jericho: fortress,
  david: goliath,
  daniel: lion,
};

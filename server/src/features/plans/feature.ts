import { PERSONAL_PLANS, type PersonalPlan } from '@salterio/core/rules/plans';
import { Argument } from 'commander';

import { setPersonalPlan } from './entitlements';
import type { Feature } from '../../context';
import { reportChange, userByEmail } from '../accounts/admin';

export const plansFeature: Feature = {
  admin(program, connect) {
    program
      .command('plans')
      .description('Give Pro, or take it away')
      .command('set <email>')
      .addArgument(new Argument('<plan>').choices(PERSONAL_PLANS))
      .description("Set a user's own plan; a church's member keeps the church's")
      .action(async (email: string, plan: PersonalPlan) => {
        const db = await connect();
        const { id } = await userByEmail(db, email);
        await reportChange(db, await setPersonalPlan(db, id, plan));
      });
  },
};

import { useEffect } from 'react';

import { releaseGate } from '@/features/accounts/gate';

import { everyday } from './chunks';

const SignInScreen = everyday.screen('SignInScreen');

/** The route may be left before its screen has been downloaded, and the gate must hear of that too. */
export function SignInRoute() {
  useEffect(() => releaseGate, []);
  return <SignInScreen />;
}

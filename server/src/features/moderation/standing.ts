import { Refusal } from '../../refusal';

export function refuseSuspended(user: { suspended: boolean }): void {
  if (user.suspended) throw new Refusal(403, 'suspended', 'This account is suspended');
}

import { rememberedStore } from '@/lib/storage/remembered';

const store = rememberedStore('linked-invite', { code: '' });

/** The code of an invite link, kept while its reader leaves to fetch their sign-in mail. */
export const linkedInvite = {
  code: () => store.getState().code,
  keep: (code: string) => void store.setState({ code }),
  forget: () => void store.setState({ code: '' }),
};

import { withCastChange } from '@salterio/core/cast/wall-view';
import { castCalls, type CastChange, type CastSession } from '@salterio/core/contracts/cast';
import { takeTurns } from '@salterio/core/storage/turns';
import { queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { unlessGone } from '@/lib/api-error';
import { callApi } from '@/lib/http';
import { queryClient } from '@/lib/queries';

type Push = { code: string; change: CastChange };
type State = { chosenCode: string | null; unanswered: Push[] };

const useStore = create<State>(() => ({ chosenCode: null, unanswered: [] }));

const queryKey = ['cast', 'sessions'];
const known = () => queryClient.getQueryData<CastSession[]>(queryKey) ?? [];
const refresh = () => void queryClient.invalidateQueries({ queryKey });

/** Answers cross on a bad network, so the higher `seq` wins. */
const newest = (session: CastSession) =>
  known().find(({ code, seq }) => code === session.code && seq > session.seq) ?? session;

export const sessionsQuery = queryOptions({
  queryKey,
  queryFn: async () => (await callApi(castCalls.list, {})).sessions.map(newest),
});

/** The one that the user chose, or else one with a screen. The server lists their own first. */
const currentOf = (sessions: CastSession[], chosenCode: string | null) =>
  sessions.find(({ code }) => code === chosenCode) ??
  sessions.find(({ screenConnected }) => screenConnected) ??
  sessions.at(0);

/** The session that the remote controls, as it will be once every push has arrived. */
export function useCurrentSession(sessions: CastSession[] = []): CastSession | undefined {
  const { chosenCode, unanswered } = useStore();
  const session = currentOf(sessions, chosenCode);
  if (!session) return undefined;
  return unanswered
    .filter(({ code }) => code === session.code)
    .reduce((shown, { change }) => withCastChange(shown, change), session);
}

const inTurn = takeTurns();
const isOnlyAMove = ({ change }: Push) => Object.keys(change).join() === 'index';

async function send(push: Push) {
  const [first, next] = useStore.getState().unanswered;
  if (first !== push) return;
  try {
    const isOvertaken = next?.code === push.code && isOnlyAMove(push) && isOnlyAMove(next);
    if (!isOvertaken) {
      const { code, change } = push;
      const changed = await callApi(castCalls.change, { params: { code }, body: change });
      const sessions = known().map((each) => (each.code === code ? newest(changed) : each));
      queryClient.setQueryData(queryKey, sessions);
    }
    useStore.setState(({ unanswered }) => ({ unanswered: unanswered.slice(1) }));
  } catch (error) {
    // A slide that reaches the wall a minute late is worse than none, so nothing is retried.
    useStore.setState({ unanswered: [] });
    refresh();
    throw error;
  }
}

export const castActions = {
  choose: (chosenCode: string) => useStore.setState({ chosenCode }),

  current: async () =>
    currentOf(await queryClient.fetchQuery(sessionsQuery), useStore.getState().chosenCode),

  async start(): Promise<CastSession> {
    const session = await callApi(castCalls.start, {});
    await queryClient.cancelQueries({ queryKey });
    const others = known().filter(({ ownerId }) => ownerId !== session.ownerId);
    queryClient.setQueryData(queryKey, [session, ...others]);
    castActions.choose(session.code);
    return session;
  },

  /** Shows on the phone at once, and reaches the server in the order of the taps. */
  push(code: string, change: CastChange): Promise<void> {
    const push = { code, change };
    useStore.setState(({ unanswered }) => ({ unanswered: [...unanswered, push] }));
    return inTurn(() => send(push));
  },

  async end(code: string) {
    await callApi(castCalls.end, { params: { code } }).catch(unlessGone);
    await queryClient.invalidateQueries({ queryKey });
  },

  /** Waits for this phone's own pushes, whose answers make a second request needless. */
  catchUp(news: Pick<CastSession, 'code' | 'seq'>) {
    void inTurn(async () => {
      if (!known().some(({ code, seq }) => code === news.code && seq >= news.seq)) refresh();
    });
  },
};

/** A phone runs one copy of the app. */
export const otherTabs = {
  follow() {},
  restart() {},
  onStored(_key: string, _listener: (text: string | null) => void) {},
};

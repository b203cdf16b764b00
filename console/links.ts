import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

export type ConsoleParams = {
  SignIn: undefined;
  /** The open queue, and the customer and id of the open case or chat. */
  Desk: { queue?: string; uid?: string; id?: string } | undefined;
};

const BASE = '/console';

/** The desk's state is all in the query string, so a static host needs no rewrite rule. */
export const linksTo = (
  screen: keyof ConsoleParams,
): LinkingOptions<ConsoleParams> => ({
  prefixes: [],
  config: { screens: { [screen]: '' } },
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
  getStateFromPath: (path, config) =>
    getStateFromPath(path.slice(BASE.length), config),
});

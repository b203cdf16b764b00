import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

/** The open tab, with its customer and the id of its case, chat, order or line. */
export type DeskParams = { queue?: string; uid?: string; id?: string };

export type ConsoleParams = { SignIn: undefined; Desk: DeskParams | undefined };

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

/** Each tab is a stack that starts at its root screen and can show any other. */
export const TABS = [
  { name: 'HomeTab', root: 'Home', path: 'home', icon: 'home' },
  { name: 'BillsTab', root: 'Bills', path: 'bills', icon: 'file-text' },
  { name: 'ShareTab', root: 'Share', path: 'share', icon: 'repeat' },
  { name: 'HelpTab', root: 'Help', path: 'help', icon: 'help-circle' },
  { name: 'MenuTab', root: 'Menu', path: 'menu', icon: 'menu' },
] as const;

export type Tab = (typeof TABS)[number];

export const tabRootedAt = (screen: string) =>
  TABS.find(tab => tab.root === screen);

export const belongsIn = (tab: Tab) => (route: { name: string }) =>
  (tabRootedAt(route.name) ?? tab) === tab;

/** A member has no Bills. */
export const tabsOf = (routes: readonly { name: string }[]) =>
  TABS.filter(tab => routes.some(route => route.name === tab.root));

export type SettingsParams = {
  Menu: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
};

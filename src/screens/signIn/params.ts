export type SignInParams = {
  Welcome: undefined;
  SignIn: undefined;
  SetPassword: undefined;
};

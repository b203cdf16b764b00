export { serverTime } from './serverTime';
export { setPassword } from './setPassword';
export { signOutEverywhere } from './signOutEverywhere';
export { startSignIn } from './startSignIn';

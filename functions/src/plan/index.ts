export { activatePackage, activateTrial } from './activate';
export { redeemBenefit } from './redeemBenefit';

export { activatePackage, activateTrial, renewPlan } from './activate';
export { redeemBenefit } from './redeemBenefit';

export {
  answerGbRequest,
  cancelGbRequest,
  returnGbGift,
  undoGbSend,
} from './endTransfer';
export { previewGbRequest, previewGbSend } from './previews';
export { standingGiftDue } from './runStandingGifts';
export { setGbLimits } from './setGbLimits';
export { endStandingGift, setStandingGift } from './standingGifts';
export { requestGb, sendGb } from './startTransfer';

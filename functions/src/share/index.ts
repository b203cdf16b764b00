export { answerGbRequest, cancelGbRequest, undoGbSend } from './endTransfer';
export { previewGbSend } from './previewGbSend';
export { setGbLimits } from './setGbLimits';
export { requestGb, sendGb } from './startTransfer';

export { toastDisplay as noticeDisplay } from './toastDisplay';

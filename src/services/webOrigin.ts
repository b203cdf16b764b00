import { brand } from '../config/brand';

/** Where the web app is, for a link that somebody else will open. */
export const webOrigin = `https://${brand.appLinks.host}`;

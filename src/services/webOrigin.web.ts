export const webOrigin = window.location.origin;

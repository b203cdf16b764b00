/** In a browser, Firebase's verifier draws its own challenge. */
export const RecaptchaSheet = () => null;

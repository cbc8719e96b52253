export const walletErrorTexts = {};

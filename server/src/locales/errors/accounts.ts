export const accountErrorTexts = {};

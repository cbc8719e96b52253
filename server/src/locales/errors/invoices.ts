export const invoiceErrorTexts = {};

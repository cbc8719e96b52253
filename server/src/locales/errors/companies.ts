export const companyErrorTexts = {
  company_closed: {
    sk: 'Firma je zatvorená. Jej doklady môžete už len prezerať a exportovať.',
    en: 'The company is closed. You can only view and export its documents.',
  },
  company_suspended: {
    sk: 'Firma je pozastavená. Jej doklady môžete len prezerať a exportovať.',
    en: 'The company is suspended. You can only view and export its documents.',
  },
};

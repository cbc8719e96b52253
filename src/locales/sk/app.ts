export const app = {
  offline: 'Bez pripojenia',
  offlineWithChanges_one: 'Bez pripojenia · {{count}} zmena čaká na odoslanie',
  offlineWithChanges_few: 'Bez pripojenia · {{count}} zmeny čakajú na odoslanie',
  offlineWithChanges_many: 'Bez pripojenia · {{count}} zmeny čaká na odoslanie',
  offlineWithChanges_other: 'Bez pripojenia · {{count}} zmien čaká na odoslanie',
  signOut: 'Odhlásiť sa',
  companyRemoved: 'Firma {{name}} už nie je medzi vašimi firmami',
  crash: {
    title: 'Niečo sa pokazilo',
    message: 'Vaše faktúry aj zmeny sú v bezpečí. Vráťte sa na začiatok a skúste to znova.',
    action: 'Späť na začiatok',
  },
  push: {
    channelName: 'Faktúry a peňaženka',
    promptTitle: 'Dozviete sa o faktúre hneď',
    promptMessage:
      'Prijato vás upozorní na každú novú faktúru, na blížiacu sa splatnosť a na nízky zostatok v peňaženke. Zmeniť to môžete v Nastaveniach.',
    promptConfirm: 'Pokračovať',
    promptCancel: 'Teraz nie',
    companySwitched: 'Prepnuté na firmu {{name}}',
    accessLost: 'K firme, ktorej sa toto upozornenie týka, už nemáte prístup.',
  },
} as const;

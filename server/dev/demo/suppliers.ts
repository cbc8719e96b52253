import type { LineOptions, PartyOptions } from '../../testing/build-invoice-xml.js';

export interface DemoSupplier {
  party: PartyOptions;
  iban: string;
  numberPrefix: string;
  lines: LineOptions[];
}

type SupplierRow = [name: string, address: string, dic: string, ico: string, iban: string, numberPrefix: string];
type LineRow = [name: string, quantity: number, unitPriceCents: number, vatRate: number];

function createSupplier([name, address, dic, ico, iban, numberPrefix]: SupplierRow, lineRows: LineRow[]): DemoSupplier {
  const [street = '', postalCode = '', city = ''] = address.split(', ');
  const lines = lineRows.map(([name, quantity, unitPriceCents, vatRate]) => ({
    name,
    quantity,
    unitPriceCents,
    vatRate,
  }));
  return { party: { name, peppolId: `0245:${dic}`, ico, street, postalCode, city }, iban, numberPrefix, lines };
}

/** Invented companies. Bank code 9999 belongs to no bank. */
export const SUPPLIERS = {
  roastery: createSupplier(
    [
      'Pražiareň Zrnko s.r.o.',
      'Mlynská 14, 911 01, Trenčín',
      '2123446138',
      '99341123',
      'SK7599990000002000337905',
      'FA-',
    ],
    [
      ['Espresso zmes, 1 kg', 36, 2300, 19],
      ['Servis mlynčeka', 1, 18_054, 23],
    ],
  ),
  dairy: createSupplier(
    [
      'Mliekareň Podhora a.s.',
      'Družstevná 2, 034 01, Ružomberok',
      '2123895455',
      '99131749',
      'SK2999990000002518142581',
      '70',
    ],
    [
      ['Plnotučné mlieko, 1 l', 240, 119, 5],
      ['Smotana 33 %, 1 l', 18, 457, 5],
    ],
  ),
  printer: createSupplier(
    [
      'Tlačiareň Javor s.r.o.',
      'Kysucká 31, 010 01, Žilina',
      '2121330651',
      '99412365',
      'SK2799990000003298864189',
      'VF-',
    ],
    [
      ['Nápojový lístok A5', 60, 210, 23],
      ['Vernostné kartičky', 500, 10, 23],
    ],
  ),
  packaging: createSupplier(
    [
      'Obaly Šíravka s.r.o.',
      'Priemyselná 8, 071 01, Michalovce',
      '2122082567',
      '99663236',
      'SK4899990000002439347587',
      '26',
    ],
    [
      ['Papierový pohár 300 ml, 50 ks', 16, 385, 23],
      ['Viečko, 100 ks', 8, 169, 23],
    ],
  ),
  bakery: createSupplier(
    ['Pekáreň Klások s.r.o.', 'Hlavná 55, 036 01, Martin', '2124097888', '99198835', 'SK4699990000002162366645', 'FV/'],
    [
      ['Maslový croissant', 120, 78, 19],
      ['Kváskový chlieb', 14, 249, 5],
    ],
  ),
  laundry: createSupplier(
    [
      'Čistiareň Vánok s.r.o.',
      'Predmestská 9, 010 01, Žilina',
      '2126265911',
      '99134128',
      'SK6599990000003249809441',
      'CV',
    ],
    [['Pranie obrusov a záster', 42, 135, 23]],
  ),
  florist: createSupplier(
    ['Kvety Púpava s.r.o.', 'Národná 12, 010 01, Žilina', '2121600613', '99910217', 'SK9699990000002179276531', 'KP-'],
    [['Sezónna výzdoba stolov', 12, 650, 23]],
  ),
  utility: createSupplier(
    [
      'Energia Hronec a.s.',
      'Elektrárenská 1, 974 01, Banská Bystrica',
      '2122935958',
      '99062836',
      'SK7099990000004109593004',
      '55',
    ],
    [
      ['Dodávka elektriny, kWh', 1480, 19, 19],
      ['Stály mesačný poplatok', 1, 890, 19],
    ],
  ),
  landlord: createSupplier(
    [
      'Domy pod Dubňom s.r.o.',
      'Hviezdoslavova 20, 010 01, Žilina',
      '2123379654',
      '99479486',
      'SK4099990000002667309080',
      'N',
    ],
    [
      ['Nájom prevádzky', 1, 95_000, 23],
      ['Služby spojené s nájmom', 1, 14_500, 23],
    ],
  ),
  teaImporter: createSupplier(
    [
      'Čaje Orient Import s.r.o.',
      'Colná 4, 821 04, Bratislava',
      '2122287673',
      '99483840',
      'SK6299990000002012694581',
      'EX-',
    ],
    [['Sencha, 500 g', 6, 54_000, 19]],
  ),
  sawmill: createSupplier(
    ['Píla Smrečina s.r.o.', 'Lesná 77, 977 01, Brezno', '2122228570', '99766337', 'SK9199990000003189072811', 'PS'],
    [
      ['Dubová fošňa 50 mm', 22, 6480, 23],
      ['Doprava', 1, 8500, 23],
    ],
  ),
  hardware: createSupplier(
    [
      'Kovanie Tatran s.r.o.',
      'Továrenská 6, 058 01, Poprad',
      '2123937838',
      '99386836',
      'SK3999990000003297617717',
      'KT-',
    ],
    [
      ['Nábytkový záves s tlmením', 80, 215, 23],
      ['Výsuv 450 mm, pár', 24, 890, 23],
    ],
  ),
};

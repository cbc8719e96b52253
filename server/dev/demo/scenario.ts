import type { InvoiceXmlOptions } from '../../testing/build-invoice-xml.js';
import { SUPPLIERS, type DemoSupplier } from './suppliers.js';

export const LOGINS = {
  owner: { email: 'zuzana@lipka.example', description: 'owner of both companies' },
  operator: { email: 'marek@lipka.example', description: 'operator of Kaviareň Lipka' },
  processor: { email: 'eva@ucto.example', description: 'processor (view-only) of both companies' },
};

export interface DemoDocument {
  ageDays: number;
  supplier: DemoSupplier;
  isPaid?: boolean;
  termDays?: number;
  options?: InvoiceXmlOptions;
  /** The document repeats, or as a credit note refers to, this supplier's previous one. */
  relation?: 'duplicate' | 'credit_note';
  editXml?: (xml: string) => string;
}

export interface DemoCompany {
  party: { name: string; ico: string; peppolId: string; street: string; postalCode: string; city: string };
  memberRoles: ('operator' | 'processor')[];
  /** What the bank credits at the start. */
  creditCents: number;
  /** Oldest first. */
  documents: DemoDocument[];
}

const {
  roastery,
  dairy,
  printer,
  packaging,
  bakery,
  laundry,
  florist,
  utility,
  landlord,
  teaImporter,
  sawmill,
  hardware,
} = SUPPLIERS;

const deliveryNote = {
  fileName: 'dodaci-list.csv',
  mimeType: 'text/csv',
  content: 'Položka;Množstvo\nEspresso zmes;36\n',
};

const removeBuyerReference = (xml: string): string => xml.replace(/<cbc:BuyerReference>.*?<\/cbc:BuyerReference>/, '');
const addUnusedElement = (xml: string): string =>
  xml.replace('<cbc:IssueDate>', '<cbc:CopyIndicator>false</cbc:CopyIndicator>$&');
const truncateXml = (xml: string): string => xml.slice(0, -200);

export const CAFE: DemoCompany = {
  party: {
    name: 'Kaviareň Lipka s.r.o.',
    ico: '99637545',
    peppolId: '0245:2123744106',
    street: 'Lipová 3',
    postalCode: '010 01',
    city: 'Žilina',
  },
  memberRoles: ['operator', 'processor'],
  creditCents: 2000,
  documents: [
    { ageDays: 58, supplier: landlord, isPaid: true },
    { ageDays: 52, supplier: roastery, isPaid: true },
    { ageDays: 47, supplier: dairy, isPaid: true },
    { ageDays: 41, supplier: florist, isPaid: true },
    { ageDays: 37, supplier: utility, options: { paymentMeansCode: '59' } },
    { ageDays: 33, supplier: laundry, isPaid: true },
    { ageDays: 28, supplier: landlord, isPaid: true },
    { ageDays: 26, supplier: laundry, options: { paymentMeansCode: '48', iban: null } },
    { ageDays: 24, supplier: packaging, editXml: truncateXml },
    { ageDays: 22, supplier: dairy, isPaid: true },
    { ageDays: 18, supplier: teaImporter, termDays: 30, options: { currency: 'CZK' } },
    { ageDays: 16, supplier: bakery, termDays: 10 },
    { ageDays: 13, supplier: laundry },
    { ageDays: 12, supplier: laundry, relation: 'duplicate' },
    { ageDays: 11, supplier: florist, termDays: 21, options: { iban: 'SK8899990000002422721843' } },
    { ageDays: 9, supplier: packaging, termDays: 21 },
    { ageDays: 8, supplier: packaging, relation: 'credit_note' },
    { ageDays: 7, supplier: utility, options: { paymentMeansCode: '59' } },
    { ageDays: 6, supplier: bakery, isPaid: true },
    { ageDays: 5, supplier: landlord, isPaid: true, editXml: addUnusedElement },
    { ageDays: 4, supplier: printer, termDays: 2, editXml: removeBuyerReference },
    { ageDays: 2, supplier: dairy, termDays: 10 },
    { ageDays: 0, supplier: roastery, options: { attachments: [deliveryNote], note: 'Ďakujeme za objednávku.' } },
  ],
};

/** Its credit pays for five documents, so the last two are uncharged. */
export const JOINERY: DemoCompany = {
  party: {
    name: 'Stolárstvo Buk s.r.o.',
    ico: '99414473',
    peppolId: '0245:2121605706',
    street: 'Dolná 41',
    postalCode: '977 01',
    city: 'Brezno',
  },
  memberRoles: ['processor'],
  creditCents: 50,
  documents: [
    { ageDays: 44, supplier: sawmill, isPaid: true },
    { ageDays: 31, supplier: hardware, isPaid: true },
    { ageDays: 20, supplier: utility },
    { ageDays: 10, supplier: sawmill, termDays: 30 },
    { ageDays: 6, supplier: hardware },
    { ageDays: 1, supplier: printer },
    { ageDays: 0, supplier: packaging },
  ],
};

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIco } from '../../../../shared/format/identifiers';
import { joinParts } from '../../invoiceText';
import type { InvoiceFields } from '../../invoiceTypes';
import { FieldGroup } from './FieldGroup';

export function PartyFields({ label, party }: { label: string; party: InvoiceFields['supplier'] }): ReactElement {
  const { t } = useTranslation('invoices');
  const { address } = party;
  const addressText =
    address &&
    joinParts([...address.streetLines, joinParts([address.postalCode, address.city], ' '), address.countryCode], ', ');

  return (
    <FieldGroup
      label={label}
      fields={[
        [t('fields.name'), party.name],
        [t('fields.address'), addressText],
        [t('fields.ico'), party.ico && formatIco(party.ico)],
        [t('fields.dic'), party.dic],
        [t('fields.vatId'), party.vatId],
        [t('fields.peppolId'), party.peppolId],
        [t('fields.email'), party.email],
        [t('fields.phone'), party.phone],
      ]}
    />
  );
}

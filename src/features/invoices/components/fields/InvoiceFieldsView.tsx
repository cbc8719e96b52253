import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../../providers/session/useSession';
import { QueryState } from '../../../../shared/ui/QueryState';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Text } from '../../../../shared/ui/Text';
import { getInvoiceFieldsQuery } from '../../api/invoiceQueries';
import { DocumentFields } from './DocumentFields';
import { LineItems } from './LineItems';
import { PartyFields } from './PartyFields';
import { TotalsFields } from './TotalsFields';

/** The content of the XML, laid out for a phone. */
export function InvoiceFieldsView({ invoiceId }: { invoiceId: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const query = useQuery(getInvoiceFieldsQuery(useApi(), useActiveCompany().id, invoiceId));

  return (
    <QueryState query={query}>
      {(fields) => (
        <>
          <DocumentFields fields={fields} />
          <PartyFields label={t('fields.supplier')} party={fields.supplier} />
          <PartyFields label={t('fields.buyer')} party={fields.buyer} />
          <LineItems fields={fields} />
          <TotalsFields fields={fields} />
          {fields.notes.length > 0 && (
            <RowGroup label={t('fields.notes')}>
              <Text selectable className="p-4">
                {fields.notes.join('\n\n')}
              </Text>
            </RowGroup>
          )}
        </>
      )}
    </QueryState>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../shared/api/schemas';
import { formatMoney } from '../../../../shared/format/money';
import type { RootScreenProps } from '../../../../shared/navigation/routes';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { StatusPill } from '../../../../shared/ui/StatusPill';
import { formatRecentTime, joinParts } from '../../invoiceText';
import type { InvoiceDetail } from '../../invoiceTypes';

type InvoiceLink = Schemas['InvoiceLink'];
type Relation = 'duplicate' | 'identical' | 'creditNote' | 'correction' | 'original';

function getRelations({ correctedInvoice, corrections, duplicates }: InvoiceDetail): [Relation, InvoiceLink][] {
  const relations: [Relation, InvoiceLink][] = correctedInvoice ? [['original', correctedInvoice]] : [];
  for (const link of corrections)
    relations.push([link.documentType === 'credit_note' ? 'creditNote' : 'correction', link]);
  for (const link of duplicates) relations.push([link.isIdentical ? 'identical' : 'duplicate', link]);
  return relations;
}

export function RelatedDocuments({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation<RootScreenProps<'InvoiceDetail'>['navigation']>();
  const relations = getRelations(invoice);
  if (relations.length === 0) return null;

  return (
    <RowGroup label={t('related.title')}>
      {relations.map(([relation, { id, number, payableCents, currency, receivedAt, paymentStatus }]) => (
        <Row
          key={relation + id}
          title={joinParts([t(`related.${relation}`), number], ' ')}
          description={joinParts([
            payableCents !== null && formatMoney(payableCents, currency),
            t('detail.received', { date: formatRecentTime(t, receivedAt) }),
          ])}
          trailing={paymentStatus === 'paid' && <StatusPill label={t('status.paid')} tone="success" />}
          hasChevron
          onPress={() => navigation.push('InvoiceDetail', { invoiceId: id })}
        />
      ))}
    </RowGroup>
  );
}

import type { ReactElement } from 'react';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { ValueRow } from '../../../../shared/ui/ValueRow';

interface FieldGroupProps {
  label: string;
  fields: [label: string, value: string | null | undefined][];
}

/** A labelled card of the fields that have a value; nothing when none has. */
export function FieldGroup({ label, fields }: FieldGroupProps): ReactElement | null {
  const rows = fields.flatMap(([fieldLabel, value]) =>
    value ? <ValueRow key={fieldLabel} label={fieldLabel} value={value} /> : [],
  );
  return rows.length > 0 ? <RowGroup label={label}>{rows}</RowGroup> : null;
}

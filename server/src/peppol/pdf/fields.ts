import type { LocalizedText } from '../../locales/language.js';
import { formatLabel } from './format-values.js';
import { layoutText, mergeLines, type TextLine } from './text-layout.js';
import { type Column, STYLES, type TextStyle } from './theme.js';

const LABEL_GAP = 6;

/** A field without a value is not printed. */
export type Field = [label: LocalizedText, value: string | null | undefined];

export function selectPresentFields(fields: Field[]): Field[] {
  return fields.filter(([, value]) => value);
}

/** Lays out each label to the left of its value. `column.align` applies to the values. */
export function layoutFields(fields: Field[], column: Column, labelWidth: number, valueStyle: TextStyle): TextLine[] {
  const labelColumn = { x: column.x, width: labelWidth - LABEL_GAP };
  const valueColumn = { ...column, x: column.x + labelWidth, width: column.width - labelWidth };
  return selectPresentFields(fields).flatMap(([label, value]) =>
    mergeLines(layoutText(formatLabel(label), STYLES.label, labelColumn), layoutText(value, valueStyle, valueColumn)),
  );
}

/** Lays out a table heading: Slovak above English. */
export function layoutColumnHeading({ sk, en }: LocalizedText, column: Column): TextLine[] {
  return [...layoutText(sk, STYLES.overline, column), ...layoutText(en, STYLES.caption, column)];
}

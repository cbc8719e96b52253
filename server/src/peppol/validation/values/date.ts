import type { XmlElement } from '../../xml/xml-element.js';
import { UnevaluableError } from '../rule.js';
import { findAll, getSingle } from '../ubl-query.js';
import { normalizeSpace } from './text.js';

const DATE_PATTERN = /^(-?(?:\d{4}|[1-9]\d{4}))-(\d\d)-(\d\d)(?:Z|([+-])((?:0\d|1[0-4]):[0-5]\d))?$/;
const MINUTE_MS = 60_000;

/** Returns the first instant of an xs:date in epoch milliseconds, or NaN. A date without a time zone is in UTC. */
function parseDate(text: string): number {
  const match = DATE_PATTERN.exec(normalizeSpace(text));
  if (!match) return NaN;
  const [, year, month, day, offsetSign, offset = '00:00'] = match;
  const date = new Date(0);
  date.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  if (date.getUTCMonth() !== Number(month) - 1) return NaN;
  const offsetMs = (Number(offset.slice(0, 2)) * 60 + Number(offset.slice(3))) * MINUTE_MS;
  return date.getTime() + (offsetSign === '+' ? -offsetMs : offsetMs);
}

/** Accepts exactly YYYY-MM-DD, without a time zone or whitespace. */
export function isPlainDate(text: string): boolean {
  return text.length === 10 && !Number.isNaN(parseDate(text));
}

/** @throws UnevaluableError unless `element` is an xs:date. */
export function getEpochMs(element: XmlElement | undefined): number {
  const epochMs = parseDate(element?.text ?? '');
  if (Number.isNaN(epochMs)) throw new UnevaluableError('element must be a date');
  return epochMs;
}

export function getEpochMsAt(element: XmlElement, path: string): number {
  return getEpochMs(getSingle(findAll(element, path)));
}

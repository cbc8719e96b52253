import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/schemas';
import { StatusPill } from './StatusPill';
import type { Tone } from './tones';

type Role = Schemas['Company']['role'];

export const ROLE_TONES: Record<Role, Tone> = { owner: 'tint', operator: 'info', processor: 'neutral' };

export function RolePill({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />;
}

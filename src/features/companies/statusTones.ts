import type { Schemas } from '../../shared/api/schemas';
import type { Tone } from '../../shared/ui/tones';

export const STATUS_TONES: Record<Schemas['Company']['status'], Tone> = {
  pending_registration: 'warning',
  active: 'success',
  suspended: 'danger',
  closed: 'neutral',
};

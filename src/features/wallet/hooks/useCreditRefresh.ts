import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { invalidateCompany } from '../../../shared/api/invalidateCompany';

/**
 * Refetches all data of companyId when creditedCents rises, because a credit also charges the waiting invoices.
 * creditedCents is undefined until it has loaded.
 */
export function useCreditRefresh(companyId: string, creditedCents: number | undefined, onCredit?: () => void): void {
  const queryClient = useQueryClient();
  const previousCentsRef = useRef(creditedCents);
  const handleCredit = useEffectEvent(() => {
    void invalidateCompany(queryClient, companyId);
    onCredit?.();
  });

  useEffect(() => {
    const previousCents = previousCentsRef.current;
    previousCentsRef.current = creditedCents;
    if (previousCents !== undefined && creditedCents !== undefined && creditedCents > previousCents) handleCredit();
  }, [creditedCents]);
}

import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

interface CompanyPicker {
  openCompanyPicker: () => void;
}

export const CompanyPickerContext = createContext<CompanyPicker | null>(null);

export function useCompanyPicker(): CompanyPicker {
  return useRequiredContext(CompanyPickerContext, 'CompanyPickerContext');
}

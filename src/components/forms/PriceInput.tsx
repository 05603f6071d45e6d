import type { ReactElement } from 'react';
import { useInventoryState } from '../../hooks/appContext';
import { FormNumberInput } from './FormInputs';

/** The price, in the server's currency. */
export function PriceInput(): ReactElement {
  const currency = useInventoryState((state) => state.inventory.metadata.currency);
  return <FormNumberInput name="price" unit={currency ?? undefined} />;
}

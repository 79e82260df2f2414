import { zodResolver } from '@hookform/resolvers/zod';
import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createUnitPriceField } from '../domain/form-fields';
import type { FuelPrice } from '../domain/fuel/fuel-price';
import { UNIT_PRICE_DECIMAL_PLACES } from '../domain/money';
import { convertFromPricePerLitre, convertToPricePerLitre } from '../domain/units';
import { useFormatter } from '../hooks/use-formatter';
import { FormSheet } from './form/form-sheet';
import { NumberField } from './form/text-field';

interface Props {
  title: string;
  hint?: string;
  /** The price to correct. Without it, the sheet asks for a new price in the home currency. */
  price?: FuelPrice;
  secondaryAction?: ReactNode;
  onSave: (pricePerLitre: Big) => Promise<void>;
  onDismiss: () => void;
}

export function FuelPriceSheet({ hint, price, onSave, ...sheetProps }: Props) {
  const formatter = useFormatter();
  const volumeUnit = formatter.units.volume;
  const currency = price?.currency ?? formatter.currency;
  const unitPrice =
    price && convertFromPricePerLitre(price.pricePerLitre, volumeUnit).round(UNIT_PRICE_DECIMAL_PLACES);
  const form = useForm({
    resolver: zodResolver(z.object({ unitPrice: createUnitPriceField(currency) })),
    defaultValues: { unitPrice: unitPrice?.toFixed(UNIT_PRICE_DECIMAL_PLACES) ?? '' },
  });

  function savePrice(values: { unitPrice: Big }) {
    // The prefilled price is rounded, so while it is unchanged the exact one is saved.
    const isUnchanged = price && unitPrice?.eq(values.unitPrice);
    return onSave(isUnchanged ? price.pricePerLitre : convertToPricePerLitre(values.unitPrice, volumeUnit));
  }

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={savePrice}>
      <NumberField
        control={form.control}
        name="unitPrice"
        label={`Price per ${formatter.volumeName}`}
        hint={hint}
        suffix={currency}
        autoFocus
      />
    </FormSheet>
  );
}

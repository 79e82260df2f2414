import { zodResolver } from '@hookform/resolvers/zod';
import type Big from 'big.js';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../components/form/form-sheet';
import { NumberField } from '../../components/form/text-field';
import { amountField } from '../../domain/form-fields';
import { MONEY_DECIMAL_PLACES } from '../../domain/money';
import { useFormatter } from '../../hooks/use-formatter';

const tollFormSchema = z.object({ tollPrice: amountField });

interface Props {
  tollPrice: Big | null;
  onSave: (tollPrice: Big) => void;
  onDismiss: () => void;
}

export function TollPriceSheet({ tollPrice, onSave, onDismiss }: Props) {
  const { currency } = useFormatter();
  const form = useForm({
    resolver: zodResolver(tollFormSchema),
    defaultValues: { tollPrice: tollPrice?.toFixed(MONEY_DECIMAL_PLACES) ?? '' },
  });
  return (
    <FormSheet
      title="Tolls on this route"
      form={form}
      onSubmit={(values) => onSave(values.tollPrice)}
      onDismiss={onDismiss}
    >
      <NumberField control={form.control} name="tollPrice" label="Toll price" suffix={currency} autoFocus />
    </FormSheet>
  );
}

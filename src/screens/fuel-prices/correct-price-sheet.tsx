import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
import { FuelPriceSheet } from '../../components/fuel-price-sheet';
import type { FuelPrice } from '../../domain/fuel/fuel-price';
import { useServices } from '../../hooks/use-services';

export function CorrectPriceSheet({ price, onDismiss }: { price: FuelPrice; onDismiss: () => void }) {
  const { fuelPrices } = useServices();
  const askConfirmation = useConfirmation();
  const deletePrice = useMutation({
    mutationFn: async () => {
      const isConfirmed = await askConfirmation({
        title: 'Delete this price?',
        message: 'Trips that used it will be costed again with your other prices.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await fuelPrices.deletePrice(price);
      onDismiss();
    },
  });

  return (
    <FuelPriceSheet
      title="Correct this price"
      hint="Trips that used this price get their cost corrected too."
      price={price}
      secondaryAction={<Button label="Delete price" variant="destructive" onPress={deletePrice.mutate} />}
      onSave={(pricePerLitre) => fuelPrices.correctPrice(price, pricePerLitre)}
      onDismiss={onDismiss}
    />
  );
}

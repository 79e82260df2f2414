import { DeleteButton } from '../../components/delete-button';
import { FuelPriceSheet } from '../../components/fuel-price-sheet';
import type { FuelPrice } from '../../domain/fuel/fuel-price';
import { useServices } from '../../hooks/use-services';

export function CorrectPriceSheet({ price, onDismiss }: { price: FuelPrice; onDismiss: () => void }) {
  const { fuelPrices } = useServices();

  async function deletePrice() {
    await fuelPrices.deletePrice(price);
    onDismiss();
  }

  return (
    <FuelPriceSheet
      title="Correct this price"
      hint="Trips that used this price get their cost corrected too."
      price={price}
      secondaryAction={
        <DeleteButton
          label="Delete price"
          title="Delete this price?"
          message="Trips that used it will be costed again with your other prices."
          onDelete={deletePrice}
        />
      }
      onSave={(pricePerLitre) => fuelPrices.correctPrice(price, pricePerLitre)}
      onDismiss={onDismiss}
    />
  );
}

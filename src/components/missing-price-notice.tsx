import type Big from 'big.js';
import { useState } from 'react';
import type { FuelGrade } from '../domain/fuel/grades';
import { useFormatter } from '../hooks/use-formatter';
import { FuelPriceSheet } from './fuel-price-sheet';
import { Notice } from './notice';

interface Props {
  grade: FuelGrade;
  onSave: (grade: FuelGrade, pricePerLitre: Big) => Promise<void>;
}

/** Asks for the first price of `grade`, without which no cost can be shown. */
export function MissingPriceNotice({ grade, onSave }: Props) {
  const fuelName = useFormatter().formatFuel(grade);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="info"
        message={`Add a price for ${fuelName.toLowerCase()} to see costs.`}
        action={{ label: 'Add price', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <FuelPriceSheet
          title={`${fuelName} price`}
          onSave={(pricePerLitre) => onSave(grade, pricePerLitre)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

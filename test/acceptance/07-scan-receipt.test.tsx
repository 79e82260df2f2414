import { screen } from '@testing-library/react-native';
import { STAND_IN_RECEIPT_TEXT } from '../support/expenses';
import { renderScreen } from '../support/render-app';
import { pressButton } from '../support/user-actions';

test('scanning the stand-in receipt prefills amount 54.20, volume 36.13 and category fuel', async () => {
  const { ports } = await renderScreen('/expenses');
  ports.photoPicker.receiptText = STAND_IN_RECEIPT_TEXT;

  await pressButton('Scan receipt');
  await pressButton('Take photo');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('54.20');
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('36.13');
  expect(screen.getByRole('radio', { name: 'Fuel' })).toBeChecked();
});

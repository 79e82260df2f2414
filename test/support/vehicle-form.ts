import { chooseOption, fillField, pressButton } from './user-actions';

/** Searches for each option in the picker with that label and chooses it, as in `{ Year: '2018', Make: 'Ford' }`. */
export async function pickOptions(optionsByLabel: Record<string, string>) {
  for (const [label, option] of Object.entries(optionsByLabel)) {
    await pressButton(new RegExp(`^${label}`));
    await fillField('Search', option);
    await chooseOption(new RegExp(`^${option}(,|$)`));
  }
}

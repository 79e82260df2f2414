import { parseFields } from './parse-fields';

test.each([
  ['fuel bought on a turnpike', 'STATE TURNPIKE PLAZA\nPUMP 3\nGALLONS 9.120\nTOTAL 30.00', 'fuel'],
  ['a prepayment that names only the pump', 'PREPAY CA #04 20.00\nTOTAL 20.00', 'fuel'],
  ['a fuel line without a volume at a station', 'TEXACO\nDIESEL 20.00\nTOTAL 20.00', 'fuel'],
  ['a scooter fill', 'UNLEADED 3.20 L\nTOTAL 4.80', 'fuel'],
  ['a fuel line on a receipt in another language', 'Dizel 40,25 66,77\nToplam 66,77', 'fuel'],
  [
    'a slip whose only legible detail is the volume',
    'SHELL\n4.1206 15.20\nTOTAL $15.20\nDAYTON OH 45402',
    'fuel',
  ],
  ['an ingredient named essence', 'VANILLA ESSENCE 1.20\nTOTAL 1.20', 'other'],
  ['a drink named Diesel', 'Zum Anker\n2x Diesel 4,50 9,00\nSumme 9,00', 'other'],
  ['propane by the gallon', 'PROPANE\n4.700 GAL @ 3.999/GAL 18.80\nTOTAL 18.80', 'other'],
  ['a bottle at a station', 'SHELL\nWATER 1.50 L 1.20\nTOTAL 1.20', 'other'],
  ['a snack at a petrol station', 'HILL PETROL STATION\nCRISPS 1.20\nTOTAL 1.20', 'other'],
  ['a snack above a fuel advertisement', 'SHELL\nCRISPS 1.20\nTOTAL 1.20\nTry V-Power Diesel', 'other'],
  ['a medicine for gas at a chain that sells fuel', 'WALMART\nGAS RELIEF 4.99\nTOTAL 4.99', 'other'],
  ['a purchase with free parking', 'BREAD 2.00\nPARKING 0.00\nTOTAL 2.00', 'other'],
  ['a supermarket lane on a plaza', 'OAK PLAZA\nLANE 3\nEGGS 3.00\nJAM 2.00\nTEA 4.00\nTOTAL 9.00', 'other'],
  ['a lot with in and out times', 'LOT 44\nIN: 08:00\nOUT: 09:00\nPAID 4.00', 'parking'],
  ['prepaid parking in bay B7', 'AIRPORT PARKING\nBAY B7\nPREPAID 30.00\nTOTAL 30.00', 'parking'],
])('classifies %s', (_description, text, expectedCategory) => {
  expect(parseFields(text, 'GB').category).toBe(expectedCategory);
});

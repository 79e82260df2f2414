import { compileKeywords } from '../text/keywords';

export const TOTAL_LABEL = compileKeywords(`
  total, totl, tot, total sale, total amount, total amt, amount, amt, sale amount, sale total, gross,
  summe, gesamt, betrag, brutto, montant, somme, ttc, importe, monto, totale, importo,
  totaal, totalt, summa, suma, razem, celkem, spolu, ukupno, skupaj, összesen, yhteensä, kokku, toplam, jumlah`);

const TAX_INCLUDED = compileKeywords(`
  inc, incl, including, inclusive, with, after, inkl, inklusive, comprise, incluse, incluses,
  incluido, incluidos, con, inclusa, compresa`);

/** What the amount on a row means. The first match decides, so "TOTAL TAX" is a tax and not a total. */
const ROW_LABELS = [
  {
    kind: 'change',
    pattern: compileKeywords(`
      change, change due, refund, cashback, rückgeld, zurück, wechselgeld, retourgeld, restgeld,
      rendu, monnaie, à rendre, cambio, devolución, a devolver, resto, non erogato, troco, wisselgeld, reszta`),
  },
  {
    kind: 'amount-due',
    pattern: compileKeywords(`
      grand total, total due, amount due, balance due, to pay, total payable, amount payable,
      rounded total, total rounded, nett total, invoice total, total invoice, total owed,
      gesamtbetrag, gesamtsumme, endbetrag, endsumme, rechnungsbetrag, zahlbetrag, zu zahlen,
      total t.t.c, tot t.t.c, montant t.t.c, montant réel, à payer,
      a pagar, importe total, total factura, totale complessivo, da pagare,
      te betalen, att betala, do zapłaty, k úhradě, za platiti, fizetendő`),
  },
  // "TOTAL INCL. VAT", whereas "TOTAL INCLUDES GST" and "GST INCL. IN TOTAL" give the tax.
  { kind: 'total', pattern: new RegExp(`${TOTAL_LABEL.source}.{0,20}${TAX_INCLUDED.source}`) },
  {
    kind: 'information',
    pattern: compileKeywords(`
      saved, save, earned, win, points, balance, bal, limit, max, maximum, up to,
      mdse, merchandise, shop total, non fuel, total items, item count, total qty, suggested,
      gespart, punkte, guthaben, solde, cagnotte, économisé, puntos, saldo, ahorrado, acumulado, punti`),
  },
  {
    kind: 'discount',
    pattern: compileKeywords(`
      discount, discounts, disc, dsc, savings, saving, coupon, voucher, promo, promotion, rebate, rollback,
      off, reward, rewards, rwds, loyalty, rounding, rabatt, tankrabatt, nachlass, gutschein, rundung,
      remise, rabais, réduction, escompte, arrondi, descuento, dto, dcto, bonificación, ahorro, redondeo,
      sconto, buono, arrotondamento, desconto, korting, rabat, sleva, popust`),
  },
  {
    kind: 'prepayment',
    pattern: compileKeywords(`
      pre pay, pre paid, pre payment, pre auth, pre authorized, pre authorised, preset,
      vorauszahlung, prépayé, prépaiement, prepago, prepagato`),
  },
  {
    kind: 'subtotal',
    pattern: compileKeywords(`
      sub total, sub ttl, net, excl, excluding, ex vat, ex gst, before tax, taxable, vatable,
      zwischensumme, netto, nettobetrag,
      sous total, h.t, hors taxe, hors tva, base, sin iva, neto, sub totale, imponibile`),
  },
  {
    kind: 'tax',
    pattern: compileKeywords(`
      tax, taxes, sales tax, vat, gst, hst, fhst, phst, pst, qst, sst, mwst, must, ust, steuer,
      t.v.a, tps, tvq, tvh, i.v.a, igic, ieps, impuesto, impuestos, cuota iva, imposta,
      btw, moms, mva, alv, ptu, dph, áfa, pdv, ddv, pvm, kdv`),
  },
  {
    kind: 'fuel-total',
    pattern: compileKeywords(`
      fuel total, total fuel, fuel sale, fuel sales, fuel amount, fuel amt, fuel ttl, fuel cost, fuel purchase,
      gas total, gas sale, summe kraftstoff, total carburant, montant carburant, vente carburant,
      total combustible, total carburante, totale carburante`),
  },
  {
    kind: 'cash',
    pattern: compileKeywords(`
      cash, tender, tendered, bar, gegeben, espèces, comptant, efectivo, entrega, entregado,
      contante, contanti, banconote`),
  },
  { kind: 'total', pattern: TOTAL_LABEL },
  {
    kind: 'payment',
    pattern: compileKeywords(`
      visa, mastercard, amex, discover, maestro, interac, eftpos, credit, debit, card, contactless,
      paid, payment, purchase, sale, karte, kartenzahlung, girocard, bankomat, bezahlt, twint,
      carte, cb, payé, paiement, achat, tarjeta, pagado, venta, bancomat, carta, pagamento, pagato`),
  },
  {
    kind: 'fee',
    pattern: compileKeywords(`
      fee, fare, toll, charge, tariff, cost, gebühr, parkgebühr, parkentgelt, entgelt, maut,
      tarif, péage, tarifa, peaje, cuota, tariffa, pedaggio`),
  },
] as const;

/** An `unlabelled` row with an amount is an item that was sold. */
export type RowKind = (typeof ROW_LABELS)[number]['kind'] | 'unlabelled';

export function findRowKind(text: string): RowKind {
  return ROW_LABELS.find(({ pattern }) => pattern.test(text))?.kind ?? 'unlabelled';
}

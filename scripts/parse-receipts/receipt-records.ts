import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseReceipt } from '../../src/domain/receipts/parse-receipt';
import { buildReceiptRows } from '../../src/domain/receipts/receipt-rows';

const lineSchema = z.object({
  text: z.string(),
  frame: z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() }).optional(),
  cornerPoints: z.array(z.object({ x: z.number(), y: z.number() })).optional(),
});

/** Other properties, such as labels, are kept for the caller and never reach the parser. */
const recordSchema = z
  .looseObject({
    id: z.string(),
    country: z.string(),
    text: z.string().nullish(),
    lines: z.array(lineSchema).nullish(),
  })
  .refine(({ text, lines }) => typeof text === 'string' || lines, 'text or lines is required');

type ReceiptRecord = z.infer<typeof recordSchema>;

/** Reads a UTF-8 file with one JSON record a line. Throws an error that names the first invalid line. */
export function readReceiptRecords(path: string): ReceiptRecord[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [recordSchema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${path}:${index + 1} is not a receipt record in UTF-8 JSON: ${reason}`);
    }
  });
}

/** Runs the production parser on the record's `lines` if it has any, else on its `text`. */
export function parseReceiptRecord({ id, country, text, lines }: ReceiptRecord) {
  const result = parseReceipt(lines?.length ? buildReceiptRows(lines).join('\n') : (text ?? ''), { country });
  const fields = result.kind === 'parsed' ? result.fields : null;
  return {
    id,
    amount: fields?.amount?.toFixed(2) ?? null,
    volumeL: fields?.volumeL?.toFixed() ?? null,
    unitPrice: fields?.unitPrice?.toFixed() ?? null,
    grade: fields?.grade ?? null,
    station: fields?.station ?? null,
    date: fields?.date ?? null,
    category: fields?.category ?? null,
  };
}

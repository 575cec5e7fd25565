import { z } from 'zod';

const withoutGrouping = (typed: string): string => typed.replace(/[\s-]/g, '').toUpperCase();

/** Only ever an input: the payment provider gives a reference in exchange for it. */
export const bankAccount = z.object({
  bankCode: z
    .string()
    .overwrite(withoutGrouping)
    .regex(/^[A-Z\d]{2,16}$/, 'Use the code of the bank, such as 058'),
  accountNumber: z
    .string()
    .overwrite(withoutGrouping)
    .regex(/^(\d{6,34}|[A-Z]{2}\d{2}[A-Z\d]{11,30})$/, 'Use 6 to 34 digits, or an IBAN'),
});
export type BankAccount = z.output<typeof bankAccount>;

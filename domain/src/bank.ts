import { z } from 'zod';
import { pastedText } from './fields';

const ungrouped = pastedText.overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase());

/** Sort codes and routing numbers have up to nine. A Nigerian account number has ten. */
const MOST_DIGITS_IN_CODE = 9;

/** Only ever an input: the payment provider gives a reference in exchange for it. */
export const bankAccount = z
  .object({
    bankCode: ungrouped.regex(/^[A-Z\d]{2,16}$/, 'Use the code of the bank, such as 058'),
    accountNumber: ungrouped.regex(/^(\d{6,34}|[A-Z]{2}\d{2}[A-Z\d]{11,30})$/, {
      error: 'Use 6 to 34 digits, or an IBAN',
      abort: true,
    }),
  })
  // The code is stored and shown in full, which an account number never is.
  .refine(
    ({ bankCode, accountNumber }) =>
      bankCode.replace(/\D/g, '').length <= MOST_DIGITS_IN_CODE &&
      !bankCode.includes(accountNumber),
    {
      path: ['bankCode'],
      error: 'This looks like an account number. Use the code of the bank, such as 058',
    },
  );
export type BankAccount = z.output<typeof bankAccount>;

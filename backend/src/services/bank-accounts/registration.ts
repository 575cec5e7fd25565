import type { BankAccount } from '@delivery-ops/domain';
import { invalidInput, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';

export interface PayoutAccount {
  bankCode: string;
  accountLast4: string;
  payoutRecipientRef: string;
}

/** Exchanges an account number for all that may be kept of it. Call it before the transaction. */
export async function registerBankAccount(
  context: Context,
  bank: BankAccount,
  name: string,
): Promise<PayoutAccount> {
  const payoutRecipientRef = await context.payments.createRecipient({ ...bank, name });
  if (payoutRecipientRef === null) {
    const message =
      'The payment provider does not accept this account. Check the number and bank code';
    throw invalidInput({ field: 'bank.accountNumber', message });
  }
  if (payoutRecipientRef.includes(bank.accountNumber)) {
    const message =
      "The payment provider's reference contains the account number, so it cannot be kept";
    throw new Refusal('provider_unreachable', message);
  }
  return {
    bankCode: bank.bankCode,
    accountLast4: bank.accountNumber.slice(-4),
    payoutRecipientRef,
  };
}

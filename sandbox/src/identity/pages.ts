import { roleLabels, type Role } from '@delivery-ops/domain';
import escapeHtml from 'escape-html';
import { staffAccounts, visitorAccount } from './accounts';
import { pageStyle } from './page-style';

const roleCards: Record<Role, { colour: string; work: string }> = {
  opsLead: { colour: 'blue', work: 'Orders, riders and the live map' },
  financeLead: { colour: 'green', work: 'Bill payments and withdrawals' },
  partnerManager: { colour: 'amber', work: 'Store onboarding and reviews' },
  analyst: { colour: 'cyan', work: 'Dashboard and analytics, read-only' },
  superAdmin: { colour: 'violet', work: 'Everything, and staff accounts' },
};

function page(title: string, lead: string, content = ''): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${pageStyle}</style>
<main>
  <header><div class="caption">Demo sign-in</div><h1>${title}</h1><p>${lead}</p></header>
  ${content}
</main>
</html>`;
}

function accountButton(
  { email, name }: { email: string; name: string },
  title: string,
  { colour, work }: { colour: string; work: string },
): string {
  const initials = name.replace(/(\w)\w*\s*/g, '$1');
  return `<button class="account" name="email" value="${email}">
    <span class="initials" style="color: var(--${colour})" aria-hidden="true">${initials}</span>
    <span class="who"><b>${title}</b><small>${work}</small><small>${email}</small></span>
  </button>`;
}

/** `mistyped` is an address that was sent and is not one. */
export function accountPickerPage(mistyped?: string): string {
  const accounts = [
    ...staffAccounts.map((account) =>
      accountButton(account, roleLabels[account.role], roleCards[account.role]),
    ),
    accountButton(visitorAccount, 'No staff record', { colour: 'grey', work: 'Is turned away' }),
  ];
  const hint =
    mistyped === undefined
      ? '<small id="hint">For a colleague you have invited from Staff and roles.</small>'
      : '<small id="hint" role="alert">Use an address such as name@example.test</small>';
  return page(
    'Choose an account',
    'They are made up, and need no password.',
    `<form class="accounts" method="post">${accounts.join('')}</form>
    <form method="post">
      <label for="email">Another e-mail address</label>
      <div class="other">
        <input id="email" name="email" type="email" required autocapitalize="none"
          aria-describedby="hint" value="${escapeHtml(mistyped ?? '')}">
        <button>Continue</button>
      </div>
      ${hint}
    </form>
    <form method="post"><button class="cancel" name="cancel">Cancel</button></form>`,
  );
}

export function expiredPage(): string {
  return page('This sign-in has ended', 'Go back to the app and sign in again.');
}

import { setUpApp } from './support/app';

const { standIn, openAs } = setUpApp();
const admin = (request, body?) => standIn.as('superAdmin', request, body);

/** The server acts, but neither the first sending nor its repeat is answered. */
async function writerAfterLosing(path, ...action) {
  await openAs('superAdmin', 'more');
  const movedOn = jest.fn();
  const write = require('../src/api/writes').createWriter(movedOn);
  await standIn.control('POST /faults', { path: `/api/v1${path}`, dropReply: true, times: 2 });
  await expect(write(...action)).rejects.toThrow();
  return { write, movedOn };
}

test('an unanswered pause does not stand for a new one, after a colleague has resumed', async () => {
  const body = { billerName: 'City Water', category: 'water' };
  const { write } = await writerAfterLosing('/billers/pause', 'pauseBiller', { body });
  await admin('POST /billers/resume', body);

  await write('pauseBiller', { body });

  const { items } = await admin('GET /bill-payments/billers');
  expect(items).toMatchObject([{ ...body, pausedAt: expect.any(String) }]);
});

describe('an unanswered change of role', () => {
  const to = (role) => ({ params: { id: 'analyst' }, body: { role } });
  const afterLosing = () => writerAfterLosing('/staff/analyst', 'changeStaffMember', to('opsLead'));

  test('is not reported as standing, after a colleague has undone it', async () => {
    const { write, movedOn } = await afterLosing();
    await admin('PATCH /staff/analyst', { role: 'analyst' });

    expect(await write('changeStaffMember', to('opsLead'))).toMatchObject({ role: 'analyst' });
    expect(movedOn).toHaveBeenCalledTimes(1);
  });

  test('is made anew, after the same person has undone it', async () => {
    const { write, movedOn } = await afterLosing();
    await write('changeStaffMember', to('analyst'));

    expect(await write('changeStaffMember', to('opsLead'))).toMatchObject({ role: 'opsLead' });
    expect(movedOn).not.toHaveBeenCalled();
  });
});

import { askToConfirm } from '../actions/action';

export function askToStop(id: string): void {
  askToConfirm({
    title: 'Stop this run?',
    message: 'What is done stays done. The bills that it has not reached stay failed.',
    label: 'Stop run',
    destructive: true,
    send: async (write) => void (await write('stopBulkRun', { params: { id }, body: {} })),
  });
}

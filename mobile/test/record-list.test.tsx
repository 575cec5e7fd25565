import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecordList } from '../src/features/loading/RecordList';

const listOf = (...ids) => (
  <RecordList
    list={{ data: ids.map((id) => ({ id })), error: null, refetch: async () => undefined }}
    renderRow={({ id }) => <Text>{id}</Text>}
    empty={{ icon: 'receipt-outline', title: 'Nothing', message: 'Nothing is here.' }}
  />
);

test('a row that reports its size after the list has shrunk does no harm', async () => {
  render(listOf('first', 'second', 'third'));
  // The list goes on drawing by its own timers, outside any `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  let cell = await screen.findByText('third');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf('first'));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

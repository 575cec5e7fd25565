import { fireEvent, screen } from '@testing-library/react-native';
import { abbreviate, axisStep } from '../src/features/analytics/plot';
import { palettes } from '../src/theme/tokens';
import { press, setUpApp } from './support/app';
import { placeOrder } from './support/dispatch';

const { standIn, openAs } = setUpApp();

test('an unknown range in a link opens 7 days, and a longer one takes in older orders', async () => {
  await placeOrder(standIn);
  await standIn.control('POST /clock', { advanceSeconds: 10 * 86_400 });
  await openAs('financeLead', 'analytics?days=14');
  await screen.findByLabelText(/^Order count by day.*Highest: 0$/);
  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(screen.getAllByText('None yet')).toHaveLength(2);

  await press('30 days', 'radio');
  await screen.findByLabelText(/^Order count by day.*Highest: 1$/);
  // The charts set timers that they never clear, which would outlive the test.
  jest.useFakeTimers();
  for (const chart of screen.getAllByLabelText(/by day/)) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 294 } } });
  }
  // The order was placed ten days ago, on the twentieth of thirty days across 250 points.
  fireEvent.press(screen.getByLabelText('Order count on one day'), {
    nativeEvent: { locationX: 162 },
  });
  jest.useRealTimers();
  expect(screen.getByText(/ · 1$/)).toBeOnTheScreen();
  expect(screen.getAllByText('4')).toHaveLength(4);
  expect(screen.getByText('4%')).toBeOnTheScreen();
});

test.each([
  [0, '4'],
  [9, '12'],
  [100, '100'],
  [9_300, '10k'],
  [1_130_000, '1.2M'],
])('an axis that holds %d ends at %s', (highest, top) => {
  expect(abbreviate(4 * axisStep([0, highest]))).toBe(top);
});

/** As WCAG 2 defines it. */
function luminanceOf(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(palettes))(
  'chart fills reach 3:1 on a %s card',
  (_, { tones, colors }) => {
    const faint = Object.values(tones).filter(({ fill }) => {
      const levels = [fill, colors.card].map((color) => luminanceOf(color) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 3;
    });
    expect(faint).toEqual([]);
  },
);

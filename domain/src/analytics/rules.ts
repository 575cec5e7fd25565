import { sumMoney, type Money } from '../money';
import type { DailyMetric } from './routes';

export interface MetricTotals {
  grossValue: Money;
  orderCount: number;
  newCustomers: number;
  /** Null while no order has finished. */
  completionPercent: number | null;
  /** Null while no order is completed. */
  avgDeliveryMin: number | null;
}

/** Adds up any days and verticals. Averages are per order, so a quiet day weighs little. */
export function totalsOf(metrics: readonly DailyMetric[]): MetricTotals {
  const sum = (figure: (metric: DailyMetric) => number): number =>
    metrics.reduce((total, metric) => total + figure(metric), 0);
  const completed = sum((metric) => metric.completed);
  const finished = completed + sum((metric) => metric.cancelled);
  const deliveryMinutes = sum((metric) => metric.avgDeliveryMin * metric.completed);
  return {
    grossValue: sumMoney(metrics.map((metric) => metric.grossValue)),
    orderCount: sum((metric) => metric.orderCount),
    newCustomers: sum((metric) => metric.newCustomers),
    completionPercent: finished === 0 ? null : (100 * completed) / finished,
    avgDeliveryMin: completed === 0 ? null : deliveryMinutes / completed,
  };
}

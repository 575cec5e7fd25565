import { isDeepStrictEqual } from 'node:util';
import { businessDayOf, shiftDay } from '@delivery-ops/domain';
import { readReport } from '../../src/services/finance/report';
import { cents } from './provider';

const dayOf = ({ settings }, at) => businessDayOf(at, settings.timeZone);
const reportOf = (context, day) => readReport(context, { from: day, to: day });

/** Files each day's report once the day is over, as finance would. */
export class FiledReports {
  filed = new Map();

  constructor(run) {
    this.run = run;
    this.began = run.node.context.clock.now();
  }

  async fileEndedDays() {
    const { context } = this.run.node;
    const today = dayOf(context, context.clock.now());
    for (let day = dayOf(context, this.began); day < today; day = shiftDay(day, 1)) {
      if (!this.filed.has(day)) this.filed.set(day, await reportOf(context, day));
    }
  }

  /** A restore does undo the days that were not over at its backup. */
  discardSince(backedUpAt) {
    const first = dayOf(this.run.node.context, backedUpAt);
    for (const day of this.filed.keys()) if (day >= first) this.filed.delete(day);
  }

  async findViolations() {
    const { context } = this.run.node;
    await this.fileEndedDays();
    const violations = [];
    let held = 0n;
    for (const day of [...this.filed.keys(), dayOf(context, context.clock.now())]) {
      const report = await reportOf(context, day);
      if (cents(report.opening) !== held) violations.push(`${day}: opens as the day before closed`);
      held += cents(report.collected) - cents(report.delivered) - cents(report.refunded);
      if (cents(report.closing) !== held) violations.push(`${day}: the report adds up`);
      if (!isDeepStrictEqual(report, this.filed.get(day) ?? report)) {
        violations.push(`${day}: a past day never changes`);
      }
    }
    const owed = "select amount from bill_payments where status in ('pending', 'failed')";
    for (const { amount } of (await context.database.db.execute(owed)).rows) held -= cents(amount);
    return held === 0n ? violations : [...violations, 'today closes on what is pending or owed'];
  }
}

// Loaded together, when the first of them is opened: most people never open any.
export { RefundsDue } from './RefundsDue';
export { Report } from './Report';
export { StatementFile } from './StatementFile';
export { Statements } from './Statements';

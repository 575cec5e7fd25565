export const MEGABYTE = 1024 * 1024;

export const limits = {
  bodyBytes: MEGABYTE,
  itemsPerOrder: 200,
  noteCharacters: 2000,
  positionsPerBatch: 1000,
  recordsPerBulkCall: 200,
  billsPerBulkRun: 5000,
  rowsPerPage: 200,
  pickupPoints: 2000,
  onlineRiders: 5000,
  plannedOrders: 5000,
  statementFileMegabytes: 20,
  statementUnpackedMegabytes: 200,
  statementRows: 500_000,
} as const;

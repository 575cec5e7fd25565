export const limits = {
  bodyBytes: 1024 * 1024,
  itemsPerOrder: 200,
  noteCharacters: 2000,
  positionsPerBatch: 1000,
  recordsPerBulkCall: 200,
  rowsPerPage: 200,
  pickupPoints: 2000,
  onlineRiders: 5000,
} as const;

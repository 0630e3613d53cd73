export const runDetail = {};

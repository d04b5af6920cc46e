/** Returns whether `date` (YYYY-MM-DD) is in the road's usual closure, both months included. */
export function isUsuallyClosed({closedFromMonth, closedThroughMonth}, date) {
  if (closedFromMonth === null) {
    return false;
  }
  const month = Number(date.split('-')[1]);
  if (closedFromMonth <= closedThroughMonth) {
    return month >= closedFromMonth && month <= closedThroughMonth;
  }
  return month >= closedFromMonth || month <= closedThroughMonth;
}

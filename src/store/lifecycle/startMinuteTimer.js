const MINUTE_MS = 60_000;

/** Calls `onTick` at the start of each wall-clock minute. Returns the stop function. */
export function startMinuteTimer(onTick) {
  let timeoutId;

  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}

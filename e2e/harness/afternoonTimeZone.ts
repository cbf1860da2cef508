const LOCAL_HOUR = 14;

/**
 * Returns a time zone in which it is now early afternoon. The phones share the real server's clock,
 * and in a fixed zone a run could cross midnight, or find a sample stall that has not opened yet.
 */
export function getAfternoonTimeZone(): string {
  // The sign in the name of an `Etc` zone is the opposite of its UTC offset's.
  const hoursBehindUtc = new Date().getUTCHours() - LOCAL_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Awaits best-effort work. Each caller documents why its failure is harmless. */
export async function ignoreRejection(
  promise: Promise<unknown>,
): Promise<void> {
  await Promise.allSettled([promise]);
}

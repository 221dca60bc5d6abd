/** Hermes runs bytecode that was compiled with the app, so a phone has nothing to warm up. */
export function GridWarmUp(): null {
  return null;
}

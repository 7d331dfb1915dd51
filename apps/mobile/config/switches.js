/**
 * The extra native targets. Each brings Swift or Kotlin, or something to register with a store,
 * so all are off until a publisher turns them on. See docs/platforms.md.
 */
const SWITCHES = {
  /** Home and lock screen widgets, the iOS control and the Android quick settings tile. */
  widgets: false,
  /** The iOS share extension. Android receives shared text without one. */
  share: false,
  /** The Siri and Shortcuts intent, and Android's create-note intent. */
  assistant: false,
  watch: false,
  /** CarPlay, which needs an entitlement that Apple grants, and Android Auto. */
  car: false,
  /** Apple TV and Android TV, in place of the phone app and all the above. See config/tv.js. */
  tv: false,
};

/** `NOTEBOOK_SWITCHES=widgets,car` turns on exactly those, for one command. */
function readSwitches(list = process.env.NOTEBOOK_SWITCHES) {
  if (list === undefined) return SWITCHES;
  /** @type {string[]} */
  const on = list.split(',').filter(Boolean);
  const unknown = on.find((name) => !(name in SWITCHES));
  if (unknown) throw new Error(`NOTEBOOK_SWITCHES names "${unknown}", which is not a switch.`);
  const entries = Object.keys(SWITCHES).map((name) => [name, on.includes(name)]);
  return /** @type {typeof SWITCHES} */ (Object.fromEntries(entries));
}

module.exports = { SWITCHES, readSwitches };

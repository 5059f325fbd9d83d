import assert from 'node:assert/strict';

/**
 * What people did to each row and what they saw as they did it, with no knowledge of stamps. Every put
 * has a version of its own, so the row that survives can be traced to one action.
 */
export class Ledger {
  private actions = new Map();

  /** `version` is null for a removal. `saw` is the version that the device showed before. */
  note(key, action: { device: number; version: string | null; saw: string | null; weak: boolean }) {
    this.actions.set(key, [...(this.actions.get(key) ?? []), action]);
  }

  keys = () => [...this.actions.keys()];
  wasRemoved = (key) => this.actions.get(key).some(({ version }) => version === null);

  /** With `inOrder`, clocks were steady, so the last entered action must have won. */
  check(key, final, inOrder) {
    const actions = this.actions.get(key);
    const story = `${key} ended as ${final} after ${JSON.stringify(actions)}`;
    const entered = actions.filter(({ weak }) => !weak);
    const removals = (entered.length > 0 ? entered : actions).filter(({ version }) => version === null);

    if (final === null) {
      const putAgain = (removal) =>
        actions
          .slice(actions.indexOf(removal))
          .some(({ device, version, weak }) => device === removal.device && version !== null && !weak);
      const undone = removals.length > 0 && actions.some(({ version, weak }) => weak && version === null);
      assert.ok(undone || !removals.every(putAgain), `Lost: ${story}`);
    } else {
      const source = actions.find(({ version }) => version === final);
      assert.ok(source, `Made up: ${story}`);
      assert.ok(!actions.some(({ saw }) => saw === final), `Brought back: ${story}`);
      if (source.weak) assert.ok(entered.length === 0 || removals.length > 0, `An import won: ${story}`);
    }
    if (inOrder && entered.length === actions.length)
      assert.equal(final, actions.at(-1).version, `An earlier edit won: ${story}`);
  }
}

/**
 * Calls `hooks[hookName](context, payload)` of every feature that has it, in registration order.
 * Hooks let a feature react to another's change, in the same transaction, without an import cycle.
 */
export async function runHooks(context, hookName, payload) {
  for (const feature of context.features) {
    await feature.hooks?.[hookName]?.(context, payload);
  }
}

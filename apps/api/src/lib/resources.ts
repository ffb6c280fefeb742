import type { Context } from '../context';

interface Recipe<Value> {
  open(ctx: Context): Value;
  close?(value: Value): unknown;
}

export class Resources {
  private readonly opened = new Map<Recipe<unknown>, unknown>();

  constructor(private readonly rootContext: () => Context) {}

  get<Value>(recipe: Recipe<Value>): Value {
    if (!this.opened.has(recipe)) this.opened.set(recipe, recipe.open(this.rootContext()));
    return this.opened.get(recipe) as Value;
  }

  async close(): Promise<void> {
    for (const [recipe, value] of [...this.opened].reverse()) await recipe.close?.(value);
  }
}

/** A thing that each server holds one of, such as a store or a batcher: opened on first use, closed at shutdown. */
export function resource<Value>(open: (ctx: Context) => Value, close?: (value: Value) => unknown) {
  const recipe = { open, close };
  return (ctx: Context): Value => ctx.resources.get(recipe);
}
